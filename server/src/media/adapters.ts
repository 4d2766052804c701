import { resolve } from 'node:path';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../settings';
import { createDirectoryStore } from './directoryStore';
import { createS3Store } from './s3Store';
import type { MediaStore } from './store';

export interface MediaAdapters {
  mediaStore: MediaStore;
}

const directorySettingsSchema = z.object({ MEDIA_DIRECTORY: z.string().default('.data/media') });

const s3SettingsSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export function createMediaAdapters(environment: Environment): MediaAdapters {
  if (!environment.S3_ENDPOINT && !environment.S3_BUCKET) {
    const { MEDIA_DIRECTORY } = parseEnvironment(directorySettingsSchema, environment);
    return { mediaStore: createDirectoryStore(resolve(MEDIA_DIRECTORY)) };
  }
  const variables = parseEnvironment(s3SettingsSchema, environment);
  return {
    mediaStore: createS3Store({
      endpoint: variables.S3_ENDPOINT,
      region: variables.S3_REGION,
      bucket: variables.S3_BUCKET,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    }),
  };
}
