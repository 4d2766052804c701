import { readFile } from 'node:fs/promises';
import decode from 'heic-decode';
import sharp from 'sharp';
import { encodeJpeg, FULL_EDGE_PIXELS } from './jpeg';

// The child process of heic.ts. libheif applies the photo's rotation itself.

const [inputPath = ''] = process.argv.slice(2);
const { width, height, data } = await decode({ buffer: await readFile(inputPath) });
const image = sharp(data, { raw: { width, height, channels: 4 } });
process.send?.(await encodeJpeg(image, FULL_EDGE_PIXELS));
