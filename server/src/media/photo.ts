import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_PIXELS, mediaRefusals } from '@traction/core/api/media';
import { RefusalError } from '@traction/core/refusal';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { convertInChildProcess } from './isolatedConversion';
import { encodeJpeg, FULL_EDGE_PIXELS, openPhoto } from './jpeg';

const THUMBNAIL_EDGE_PIXELS = 480;
const MAX_DECODED_PIXELS_IN_PROCESS = 6_000_000;

// Every upload is read once, so libvips's operation cache would only hold memory.
sharp.cache(false);
// One at a time, because converting a 48-megapixel photo takes about 40 MB.
const limitConversions = pLimit(1);

async function convertPhoto(path: string): Promise<Buffer> {
  const metadata = await sharp(path, { limitInputPixels: false }).metadata();
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_PHOTO_PIXELS) throw new RefusalError(mediaRefusals.photoTooLarge);
  if (metadata.compression === 'hevc') return convertInChildProcess(path, 'heic');

  // Only a baseline JPEG shrinks as it is decoded. Other formats can take 5 bytes a pixel.
  const isBaselineJpeg = metadata.format === 'jpeg' && !metadata.isProgressive;
  return isBaselineJpeg || pixelCount <= MAX_DECODED_PIXELS_IN_PROCESS
    ? limitConversions(() => encodeJpeg(openPhoto(path), FULL_EDGE_PIXELS))
    : convertInChildProcess(path, 'sharp');
}

async function encodeFullImage(path: string): Promise<Buffer> {
  try {
    return await convertPhoto(path);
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
