import type { Page, PageQuery } from '@traction/core/api/page';
import type { Photo } from '@traction/core/api/photos';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { NotNull } from 'kysely';
import type { Caller, Viewer } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { attachMedia, deleteMedia } from '../media/lifecycle';
import { buildPublicMediaUrl, buildSignedMediaUrl } from '../media/urls';
import type { Settings } from '../settings';
import { isNotBlocked } from '../users/athlete';
import { runContribution } from './contribution';
import { assertWithinPendingLimit } from './submissions';
import { mapPage, selectTimePage } from './timePage';
import { getVisiblePlace } from './visibility';

export interface PhotoRow extends Pick<Photo, 'id' | 'status' | 'createdAt'> {
  mediaId: string;
  userId: string;
}

interface PhotoBatch {
  placeId: string;
  userId: string;
  mediaIds: string[];
  isSentWithPlace: boolean;
}

/** A pending photo gets signed URLs, so pass only rows that `viewer` may see. */
export function toPhoto(settings: Settings, viewer: Viewer, row: PhotoRow): Photo {
  const buildUrl = row.status === 'approved' ? buildPublicMediaUrl : buildSignedMediaUrl;
  return {
    id: row.id,
    url: buildUrl(settings, row.mediaId, 'full.jpg'),
    thumbnailUrl: buildUrl(settings, row.mediaId, 'thumbnail.jpg'),
    status: row.status,
    isMine: row.userId === viewer.userId,
    createdAt: row.createdAt,
  };
}

/** Starts a query for photos that still have their media. */
export function selectPhotos(db: Database, status: Photo['status']) {
  return db
    .selectFrom('photos')
    .select(['id', 'placeId', 'userId', 'mediaId', 'status', 'createdAt'])
    .where('status', '=', status)
    .$narrowType<{ mediaId: NotNull; status: Photo['status'] }>();
}

export async function listPhotos(
  { db, settings }: Context,
  viewer: Viewer,
  placeId: string,
  pageQuery: PageQuery,
): Promise<Page<Photo>> {
  const place = await getVisiblePlace(db, viewer, placeId);
  const photos = selectPhotos(db, 'approved')
    .where('placeId', '=', place.id)
    .where(isNotBlocked(viewer.userId, 'photos.userId'));
  const page = await selectTimePage(db, photos, 'desc', pageQuery);
  return mapPage(page, row => toPhoto(settings, viewer, row));
}

export async function insertPhotos(
  transaction: Database,
  { mediaIds, ...columns }: PhotoBatch,
): Promise<void> {
  if (mediaIds.length === 0) return;
  await attachMedia(transaction, columns.userId, 'photo', mediaIds);
  await transaction
    .insertInto('photos')
    .values(mediaIds.map(mediaId => ({ ...columns, mediaId })))
    .execute();
}

/** Skips uploads that are already photos of the place, so that a retry adds nothing. */
export function addPhotos(
  { db }: Context,
  { userId }: Caller,
  placeId: string,
  mediaIds: string[],
): Promise<void> {
  return runContribution(db, userId, placeId, async (transaction, place) => {
    const storedPhotos = await transaction
      .selectFrom('photos')
      .select('mediaId')
      .where('userId', '=', userId)
      .where('placeId', '=', place.id)
      .execute();
    await insertPhotos(transaction, {
      placeId: place.id,
      userId,
      mediaIds: mediaIds.filter(mediaId => !storedPhotos.some(photo => photo.mediaId === mediaId)),
      isSentWithPlace: false,
    });
    await assertWithinPendingLimit(transaction, userId);
  });
}

export function deletePhoto({ db }: Context, { userId }: Caller, photoId: string): Promise<void> {
  return runTransaction(db, async transaction => {
    const { mediaId } = await transaction
      .deleteFrom('photos')
      .where('id', '=', photoId)
      .where('userId', '=', userId)
      .returning('mediaId')
      .executeTakeFirstOrThrow(() => new RefusalError(commonRefusals.notFound));
    if (mediaId) await deleteMedia(transaction, [mediaId]);
  });
}
