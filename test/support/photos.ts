import sharp from 'sharp';

export function createImage({ width = 640, height = 480, color = '#4a7c59' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } });
}

export function createJpeg(options = {}) {
  return createImage(options).jpeg().toBuffer();
}
