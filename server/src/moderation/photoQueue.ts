import type { Decision } from '@traction/core/api/moderation';
import type { Page, PageQuery } from '@traction/core/api/page';
import type { PendingPhoto } from '@traction/core/api/placeModeration';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { setMediaVisibility } from '../media/lifecycle';
import { buildSignedMediaUrl } from '../media/urls';
import { selectPhotos } from '../places/photos';
import { removePhoto } from '../places/removal';
import { mapPage } from '../places/timePage';
import { assertCanDecide } from './decisions';
import { createNotFoundError, publishDecision, toOutcome } from './outcome';
import { selectQueuePage } from './queuePage';

export function selectPendingPhotos(db: Database, moderator: Caller) {
  return selectPhotos(db, 'pending')
    .where('isSentWithPlace', '=', false)
    .where('userId', '<>', moderator.userId);
}

export async function listPendingPhotos(
  context: Context,
  moderator: Caller,
  pageQuery: PageQuery,
): Promise<Page<PendingPhoto>> {
  const { db, settings } = context;
  const page = await selectQueuePage(context, selectPendingPhotos(db, moderator), pageQuery);
  return mapPage(page, item => ({
    ...item,
    url: buildSignedMediaUrl(settings, item.mediaId, 'full.jpg'),
  }));
}

export async function approvePhoto(transaction: Database, photoId: string): Promise<void> {
  const photo = await transaction
    .updateTable('photos')
    .set({ status: 'approved' })
    .where('id', '=', photoId)
    .where('status', '=', 'pending')
    .returning('mediaId')
    .executeTakeFirst();
  if (photo?.mediaId) await setMediaVisibility(transaction, [photo.mediaId], 'public');
}

export function decidePhoto(
  { db }: Context,
  moderator: Caller,
  photoId: string,
  input: Decision,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const photo = await transaction
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', photoId)
      .where('isSentWithPlace', '=', false)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    assertCanDecide(moderator, { authorId: photo.userId, isPending: photo.status === 'pending' });

    if (input.decision === 'approve') await approvePhoto(transaction, photoId);
    else await removePhoto(transaction, photoId, toOutcome(input).rejectReason);
    await publishDecision(transaction, moderator, { ...photo, subject: 'photo' }, input);
  });
}
