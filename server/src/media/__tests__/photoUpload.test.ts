import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '@traction/core/api/media';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage, createJpeg } from '../../../../test/support/photos';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { MAX_UNATTACHED_UPLOADS } from '../cleanup';
import { buildSignedMediaUrl } from '../urls';

const server = setUpTestServer();

async function uploadFile(bytes) {
  return (await server.createAthlete()).upload(bytes);
}

async function readServedMetadata(bytes, variant = 'full.jpg') {
  const response = await fetch(
    buildSignedMediaUrl(server.context.settings, await uploadFile(bytes), variant),
  );
  return sharp(await response.arrayBuffer()).metadata();
}

function createGeotaggedJpeg() {
  return createImage({ width: 400, height: 200 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

test.each(['jpeg', 'png', 'webp'])('resizes a %s photo to a 1600-pixel JPEG', async format => {
  const photo = await createImage({ width: 3200, height: 1600 }).toFormat(format).toBuffer();

  expect(await readServedMetadata(photo)).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 800,
  });
});

test('converts a HEIC photo to JPEG', async () => {
  const photo = await readFile(new URL('fixtures/gradient.heic', import.meta.url));

  expect(await readServedMetadata(photo)).toMatchObject({ format: 'jpeg', width: 128, height: 64 });
});

test('converts a large progressive JPEG upright and without EXIF data', async () => {
  const photo = await createImage({ width: 4000, height: 2000 })
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true })
    .toBuffer();

  const { width, height, exif } = await readServedMetadata(photo);

  expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
});

test('turns a photo with orientation 6 upright', async () => {
  expect(await readServedMetadata(await createGeotaggedJpeg())).toMatchObject({
    width: 200,
    height: 400,
  });
});

test.each(['full.jpg', 'thumbnail.jpg'])('serves %s without EXIF data', async variant => {
  const photo = await createGeotaggedJpeg();

  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect((await readServedMetadata(photo, variant)).exif).toBeUndefined();
});

test.each([
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['an empty file', ''],
])('refuses %s', async (_name, text) => {
  await expect(uploadFile(Buffer.from(text))).rejects.toThrow('unsupported_media');
});

test('refuses a truncated JPEG', async () => {
  const photo = await createJpeg();

  await expect(uploadFile(photo.subarray(0, photo.length / 2))).rejects.toThrow('corrupt_media');
});

test('refuses a photo over the byte limit', async () => {
  const photo = Buffer.concat([await createJpeg(), Buffer.alloc(MAX_PHOTO_BYTES + 20_000)]);

  await expect(uploadFile(photo)).rejects.toThrow('photo_too_large');
});

test('refuses a photo whose header declares more pixels than the limit', async () => {
  const photo = await createJpeg();
  const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(30_000, frameHeaderOffset + 5);
  photo.writeUInt16BE(30_000, frameHeaderOffset + 7);

  await expect(uploadFile(photo)).rejects.toThrow('photo_too_large');
});

test('refuses a HEIC photo whose image data is damaged', async () => {
  const photo = await readFile(new URL('fixtures/gradient.heic', import.meta.url));
  photo.fill(0xff, photo.indexOf('mdat') + 'mdat'.length);

  await expect(uploadFile(photo)).rejects.toThrow('corrupt_media');
});

test('deletes the oldest unattached upload beyond the limit', async () => {
  const athlete = await server.createAthlete();
  const photo = await createJpeg({ width: 8, height: 8 });
  const ids = [];
  while (ids.length <= MAX_UNATTACHED_UPLOADS) ids.push(await athlete.upload(photo));

  const rows = await server.db
    .selectFrom('media')
    .select('id')
    .where('userId', '=', athlete.id)
    .orderBy('createdAt')
    .execute();

  expect(rows.map(row => row.id)).toEqual(ids.slice(1));
});
