import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createMediaAdapters } from '../adapters';

const { TEST_S3_ENDPOINT } = process.env;

const directory = mkdtempSync(join(tmpdir(), 'traction-store-'));
const sourcePath = join(directory, 'source');
writeFileSync(sourcePath, '0123456789');
afterAll(() => rmSync(directory, { recursive: true }));

describe.each([
  ['directory', { MEDIA_DIRECTORY: directory }],
  [
    'S3',
    {
      S3_ENDPOINT: TEST_S3_ENDPOINT,
      S3_BUCKET: 'traction-test',
      S3_ACCESS_KEY_ID: 'test-key',
      S3_SECRET_ACCESS_KEY: 'test-secret',
    },
  ],
])('%s store', (name, environment) => {
  let store;
  let mediaId;

  beforeEach(async ({ skip }) => {
    skip(
      name === 'S3' && !TEST_S3_ENDPOINT,
      'TEST_S3_ENDPOINT is unset; .ci/run starts SeaweedFS and sets it',
    );
    store = createMediaAdapters(environment).mediaStore;
    mediaId = randomUUID();
    await store.putFile(mediaId, 'first', sourcePath);
    await store.putFile(mediaId, 'second', sourcePath);
  });

  const listSizes = () =>
    Promise.all(['first', 'second'].map(fileName => store.getFileSize(mediaId, fileName)));

  test('reads a whole file', async () => {
    expect(await text(await store.openFile(mediaId, 'first'))).toBe('0123456789');
  });

  test('reads an inclusive byte range', async () => {
    expect(await text(await store.openFile(mediaId, 'first', { start: 2, end: 4 }))).toBe('234');
  });

  test('deletes one file', async () => {
    await store.deleteFile(mediaId, 'first');

    expect(await listSizes()).toEqual([null, 10]);
  });

  test('deletes every file of an upload', async () => {
    await store.deleteAllFiles(mediaId);

    expect(await listSizes()).toEqual([null, null]);
  });
});
