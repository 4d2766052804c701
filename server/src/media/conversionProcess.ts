import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { encodeJpeg, FULL_EDGE_PIXELS, openPhoto } from './jpeg';

// The child process of isolatedConversion.ts.

/** libheif applies the photo's rotation itself. */
async function decodeHeic(path: string): Promise<Sharp> {
  const { width, height, data } = await decode({ buffer: await readFile(path) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

const [inputPath = '', decoder] = process.argv.slice(2);
const image = decoder === 'heic' ? await decodeHeic(inputPath) : openPhoto(inputPath);
process.send?.(await encodeJpeg(image, FULL_EDGE_PIXELS));
