import { mediaRefusals } from '@traction/core/api/media';
import { useEffect, useRef, useState } from 'react';
import type { PickedMedia } from '../services/mediaPicker';
import { createId } from '../utils/createId';
import { matchesRefusal } from './errors';
import { useUploadMedia } from './media';

export interface PhotoUpload {
  key: string;
  media: PickedMedia;
  /** Set once the server has the file, so that a retry does not send it again. */
  mediaId: string | null;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

export interface PhotoUploads {
  items: PhotoUpload[];
  isUploading: boolean;
  addPhotos(photos: PickedMedia[]): void;
  removePhoto(key: string): void;
  cancelUpload(): void;
  /** Uploads what the server lacks, then calls `send`. Resolves to null after `cancelUpload`. */
  submitWithPhotos<Result>(send: (mediaIds: string[]) => Promise<Result>): Promise<Result | null>;
}

/** The photos of a form, from picking to submission. */
export function usePhotoUploads(): PhotoUploads {
  const uploadMedia = useUploadMedia();
  const [items, setItems] = useState<PhotoUpload[]>([]);
  const [isUploading, setIsUploading] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function updateItem(key: string, changes: Partial<PhotoUpload>): void {
    setItems(current => current.map(item => (item.key === key ? { ...item, ...changes } : item)));
  }

  async function uploadItem({ key, media }: PhotoUpload, signal: AbortSignal): Promise<string> {
    updateItem(key, { hasFailed: false });
    try {
      const mediaId = await uploadMedia(media, {
        signal,
        onProgress: progress => updateItem(key, { progress }),
      });
      updateItem(key, { mediaId, progress: 1 });
      return mediaId;
    } catch (error) {
      updateItem(key, { progress: 0, hasFailed: !signal.aborted });
      throw error;
    }
  }

  /** Returns the media ids, or null when cancelled. */
  async function uploadItems(uploads: PhotoUpload[]): Promise<string[] | null> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsUploading(true);
    try {
      const mediaIds: string[] = [];
      for (const upload of uploads)
        mediaIds.push(upload.mediaId ?? (await uploadItem(upload, signal)));
      return mediaIds;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setIsUploading(false);
    }
  }

  async function submitWithPhotos<Result>(
    send: (mediaIds: string[]) => Promise<Result>,
  ): Promise<Result | null> {
    async function uploadAndSend(uploads: PhotoUpload[]): Promise<Result | null> {
      const mediaIds = await uploadItems(uploads);
      return mediaIds && send(mediaIds);
    }

    try {
      return await uploadAndSend(items);
    } catch (error) {
      if (!matchesRefusal(error, mediaRefusals.uploadMissing)) throw error;
      // The server's cleanup job deleted uploads of an earlier attempt.
      const resetItems = items.map(item => ({
        ...item,
        mediaId: null,
        progress: 0,
        hasFailed: false,
      }));
      setItems(resetItems);
      return uploadAndSend(resetItems);
    }
  }

  return {
    items,
    isUploading,
    addPhotos(photos) {
      const newItems = photos.map(media => ({
        key: createId(),
        media,
        mediaId: null,
        progress: 0,
        hasFailed: false,
      }));
      setItems(current => [...current, ...newItems]);
    },
    removePhoto: key => setItems(current => current.filter(item => item.key !== key)),
    cancelUpload: () => controllerRef.current?.abort(),
    submitWithPhotos,
  };
}
