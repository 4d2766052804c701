import { mediaRoutes } from '@traction/core/api/media';
import { useCallback } from 'react';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import type { PickedMedia } from '../services/mediaPicker';
import { NetworkError } from './errors';

export interface UploadOptions {
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

// XMLHttpRequest, because fetch does not report upload progress.
function postForm(
  url: string,
  headers: Record<string, string>,
  form: FormData,
  { onProgress, signal }: UploadOptions,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new NetworkError(`Upload aborted: url=${url}`));
    if (signal?.aborted) return rejectAsAborted();

    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(total > 0 ? loaded / total : 0);
    request.onload = () => resolve(request);
    request.onerror = () => reject(new NetworkError(`Upload failed: url=${url}`));
    request.ontimeout = request.onerror;
    request.onabort = rejectAsAborted;
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

/** Returns a function that uploads a picked file and resolves to its media id. */
export function useUploadMedia(): (media: PickedMedia, options?: UploadOptions) => Promise<string> {
  const { api } = useAuth();
  const { apiUrl } = useServices().network;
  return useCallback(
    async (media, options = {}) => {
      const { path, response } = mediaRoutes.uploadMedia;
      const form = new FormData();
      media.appendToForm(form, 'file');
      const { status, responseText } = await postForm(
        apiUrl + path,
        api.getHeaders(),
        form,
        options,
      );
      return response.parse(api.parseResponse(status, responseText)).id;
    },
    [api, apiUrl],
  );
}
