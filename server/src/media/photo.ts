import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_PIXELS, mediaRefusals } from '@traction/core/api/media';
import { RefusalError } from '@traction/core/refusal';
import sharp, { type Sharp } from 'sharp';

const FULL_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 480;

// Every upload is read once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** sharp reads HEIC metadata but ships no HEVC decoder. libheif applies the rotation itself. */
async function decodeHeic(path: string): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer: await readFile(path) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function openPhoto(path: string): Promise<Sharp> {
  const { width, height, compression } = await sharp(path, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PHOTO_PIXELS) throw new RefusalError(mediaRefusals.photoTooLarge);
  return compression === 'hevc'
    ? decodeHeic(path)
    : sharp(path, { autoOrient: true, failOn: 'truncated' });
}

/** sharp writes no metadata unless asked, so the position and the camera are dropped. */
function encodeJpeg(image: Sharp, edgePixels: number): Promise<Buffer> {
  return image
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

async function encodeFullImage(path: string): Promise<Buffer> {
  try {
    return await encodeJpeg(await openPhoto(path), FULL_EDGE_PIXELS);
  } catch (cause) {
    throw cause instanceof RefusalError
      ? cause
      : new RefusalError(mediaRefusals.corruptFile, { cause });
  }
}

/** Writes the two upright JPEG variants of an image to `outputDirectory`, and returns their names. */
export async function preparePhoto(inputPath: string, outputDirectory: string): Promise<string[]> {
  const fullImage = await encodeFullImage(inputPath);
  const thumbnail = await encodeJpeg(sharp(fullImage), THUMBNAIL_EDGE_PIXELS);
  await writeFile(join(outputDirectory, 'full.jpg'), fullImage);
  await writeFile(join(outputDirectory, 'thumbnail.jpg'), thumbnail);
  return ['full.jpg', 'thumbnail.jpg'];
}
