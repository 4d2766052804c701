import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { NotFound, S3 } from '@aws-sdk/client-s3';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { collectSpentChunks } from './chunkCollection';
import type { MediaStore } from './store';

const DEFAULT_TIMEOUT_MS = 60_000;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function throwUnavailable(cause: unknown): never {
  throw new RefusalError(commonRefusals.unavailable, { cause });
}

/** A request fails as unavailable when its connection is silent for `timeoutMs`. */
export function createS3Store(
  { endpoint, region, bucket, ...credentials }: S3Settings,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): MediaStore {
  const client = new S3({
    endpoint,
    region,
    // Explicit credentials and defaults keep the client from probing a cloud metadata address.
    credentials,
    defaultsMode: 'standard',
    forcePathStyle: true,
    requestHandler: { connectionTimeout: timeoutMs, socketTimeout: timeoutMs },
    // Self-hosted stores do not all accept the SDK's trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  const locateObject = (mediaId: string, fileName: string) => ({
    Bucket: bucket,
    Key: `${mediaId}/${fileName}`,
  });

  return {
    async putFile(mediaId, fileName, sourcePath) {
      const { size } = await stat(sourcePath);
      const file = createReadStream(sourcePath);
      const body = Readable.from(collectSpentChunks(file), { objectMode: false });
      await client
        .putObject({ ...locateObject(mediaId, fileName), Body: body, ContentLength: size })
        .catch(throwUnavailable)
        .finally(() => [body, file].forEach(stream => stream.destroy()));
    },
    async getFileSize(mediaId, fileName) {
      try {
        return (await client.headObject(locateObject(mediaId, fileName))).ContentLength ?? null;
      } catch (error) {
        return error instanceof NotFound ? null : throwUnavailable(error);
      }
    },
    async openFile(mediaId, fileName, range) {
      const object = await client
        .getObject({
          ...locateObject(mediaId, fileName),
          Range: range && `bytes=${range.start}-${range.end}`,
        })
        .catch(throwUnavailable);
      return object.Body as Readable;
    },
    async deleteFile(mediaId, fileName) {
      await client.deleteObject(locateObject(mediaId, fileName));
    },
    async deleteAllFiles(mediaId) {
      const listing = await client.listObjectsV2({ Bucket: bucket, Prefix: `${mediaId}/` });
      for (const { Key } of listing.Contents ?? [])
        await client.deleteObject({ Bucket: bucket, Key });
    },
  };
}
