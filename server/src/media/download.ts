import type { mediaRoutes } from '@traction/core/api/media';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { Context } from '../context';
import type { HandlerInput } from '../http/router';
import { isMediaSignatureValid } from './urls';

const UNSATISFIABLE_RANGE = -1;

// Short enough that removed content leaves shared caches within the hour.
const PUBLIC_CACHE_CONTROL = 'public, max-age=3600';
const PRIVATE_CACHE_CONTROL = 'private, max-age=600';

export async function downloadMedia(
  { db, settings, adapters: { mediaStore } }: Context,
  {
    params: { id, variant },
    query,
    request,
    reply,
  }: HandlerInput<typeof mediaRoutes.downloadMedia>,
): Promise<FastifyReply> {
  const media = await db
    .selectFrom('media')
    .select('visibility')
    .where('id', '=', id)
    .executeTakeFirst();
  const isPublic = media?.visibility === 'public';
  const isAllowed = media && (isPublic || isMediaSignatureValid(settings, id, variant, query));
  const size = isAllowed ? await mediaStore.getFileSize(id, variant) : null;
  if (size === null) throw new RefusalError(commonRefusals.notFound);

  const ranges = parseRange(size, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    return reply.code(416).header('content-range', `bytes */${size}`).send();
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const stream = await mediaStore.openFile(id, variant, range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type(variant === 'video.mp4' ? 'video/mp4' : 'image/jpeg')
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : size)
    .header('cache-control', isPublic ? PUBLIC_CACHE_CONTROL : PRIVATE_CACHE_CONTROL)
    .send(stream);
}
