import { mkdir, writeFile } from 'node:fs/promises';

export const ANDROID_RESOURCES = 'android/app/src/main/res';

/** `path` is relative to the repository root. */
export async function writeAsset(path: string, content: string | Uint8Array): Promise<void> {
  const url = new URL(`../../${path}`, import.meta.url);
  await mkdir(new URL('.', url), { recursive: true });
  await writeFile(url, content);
}
