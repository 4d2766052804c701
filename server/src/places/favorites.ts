import type { PlaceSummary } from '@traction/core/api/map';
import type { Page, PageQuery } from '@traction/core/api/page';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { PLACE_SUMMARY_COLUMNS, toPlaceSummary } from '../map/placeSummary';
import { runContribution } from './contribution';
import { mapPage, selectTimePage } from './timePage';

export async function listFavorites(
  { db }: Context,
  { userId }: Caller,
  pageQuery: PageQuery,
): Promise<Page<PlaceSummary>> {
  const places = db
    .selectFrom('favorites')
    .innerJoin('places', 'places.id', 'favorites.placeId')
    .select([...PLACE_SUMMARY_COLUMNS, 'favorites.createdAt'])
    .where('userId', '=', userId)
    .where('status', '=', 'approved');
  return mapPage(await selectTimePage(db, places, 'desc', pageQuery), toPlaceSummary);
}

export async function addFavorite(
  { db }: Context,
  { userId }: Caller,
  placeId: string,
): Promise<void> {
  await runContribution(db, userId, placeId, (transaction, place) =>
    transaction
      .insertInto('favorites')
      .values({ userId, placeId: place.id })
      .onConflict(conflict => conflict.doNothing())
      .execute(),
  );
}

export async function removeFavorite(
  { db }: Context,
  { userId }: Caller,
  placeId: string,
): Promise<void> {
  await runContribution(db, userId, placeId, (transaction, place) =>
    transaction
      .deleteFrom('favorites')
      .where('userId', '=', userId)
      .where('placeId', '=', place.id)
      .execute(),
  );
}
