import { preview, type InlineConfig } from 'vite';
import { createPreviewConfig } from '../previewConfig';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves a built preview on a free port, with `/api` proxied to `apiUrl`. */
export async function servePreview(
  apiUrl: string,
  overrides: InlineConfig = {},
): Promise<PreviewServer> {
  const server = await preview({
    ...createPreviewConfig(apiUrl),
    logLevel: 'silent',
    preview: { port: 0 },
    ...overrides,
  });
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server has no local URL');
  return { url, close: () => server.close() };
}
