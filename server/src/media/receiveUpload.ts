import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import {
  MAX_PHOTO_BYTES,
  MAX_VIDEO_BYTES,
  mediaRefusals,
  type MediaKind,
} from '@traction/core/api/media';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { collectSpentChunks } from './chunkCollection';

// Enough for the signature of every accepted format, including a PNG's first chunks.
const SIGNATURE_BYTES = 4100;

const KINDS_BY_MIME_TYPE: Record<string, MediaKind> = {
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/webp': 'photo',
  'image/heic': 'photo',
  'image/heif': 'photo',
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'video/quicktime': 'video',
};

const SIZE_LIMITS = {
  photo: { maxBytes: MAX_PHOTO_BYTES, refusal: mediaRefusals.photoTooLarge },
  video: { maxBytes: MAX_VIDEO_BYTES, refusal: mediaRefusals.videoTooLarge },
};

// The multipart boundaries and headers around the file.
const MAX_ENVELOPE_BYTES = 10_000;

async function detectKind(firstBytes: Buffer): Promise<MediaKind> {
  const kind = KINDS_BY_MIME_TYPE[(await fileTypeFromBuffer(firstBytes))?.mime ?? ''];
  if (!kind) throw new RefusalError(mediaRefusals.unsupportedType);
  return kind;
}

function assertSize(kind: MediaKind, byteCount: number): void {
  if (byteCount > SIZE_LIMITS[kind].maxBytes) throw new RefusalError(SIZE_LIMITS[kind].refusal);
}

async function* readFileChunks(request: FastifyRequest): AsyncGenerator<Buffer> {
  try {
    const part = await request.file({ limits: { files: 1, fields: 5, fileSize: Infinity } });
    if (part?.fieldname !== 'file') throw new Error('Expected a multipart field named "file"');
    yield* part.file;
  } catch (cause) {
    throw new RefusalError(commonRefusals.invalidRequest, { cause });
  }
}

/** Streams the upload to `outputPath`. The first bytes decide its kind, and so its size limit. */
export async function receiveUpload(
  request: FastifyRequest,
  outputPath: string,
): Promise<MediaKind> {
  const declaredBytes = Number(request.headers['content-length'] ?? 0) - MAX_ENVELOPE_BYTES;
  let firstBytes = Buffer.alloc(0);

  async function* checkChunks(): AsyncGenerator<Buffer> {
    let kind: MediaKind | undefined;
    let receivedBytes = 0;
    for await (const chunk of readFileChunks(request)) {
      receivedBytes += chunk.length;
      if (!kind) firstBytes = Buffer.concat([firstBytes, chunk]);
      if (!kind && receivedBytes >= SIGNATURE_BYTES) kind = await detectKind(firstBytes);
      if (kind) assertSize(kind, Math.max(receivedBytes, declaredBytes));
      yield chunk;
    }
  }

  await pipeline(checkChunks, collectSpentChunks, createWriteStream(outputPath));
  return detectKind(firstBytes);
}
