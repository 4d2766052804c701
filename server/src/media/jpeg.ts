import sharp, { type Sharp } from 'sharp';

export const FULL_EDGE_PIXELS = 1600;

export function openPhoto(path: string): Sharp {
  return sharp(path, { autoOrient: true, failOn: 'truncated' });
}

/** sharp writes no metadata unless asked, so the position and the camera are dropped. */
export function encodeJpeg(image: Sharp, edgePixels: number): Promise<Buffer> {
  return image
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}
