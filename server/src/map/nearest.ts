import {
  NEAREST_PLACE_COUNT,
  NEAREST_RADIUS_METERS,
  type NearestQuery,
  type PlaceSummary,
} from '@traction/core/api/map';
import type { Page } from '@traction/core/api/page';
import type { Pool } from 'pg';
import type { Viewer } from '../auth/caller';
import { defineStatement } from '../database/statement';
import { assertCanFilter, MATCHES_FILTERS_SQL, toFilterValues, type FilterValues } from './filters';
import { PLACE_SUMMARY_SQL, toPlaceSummary, type PlaceSummaryRow } from './placeSummary';

const ORIGIN_SQL = '(select to_geography($7, $8))';

// The radius also ends the index scan when few places match the filters.
function buildNearestSql(visibilitySql: string): string {
  return `
    select ${PLACE_SUMMARY_SQL}, to_geography(lat, lon) <-> ${ORIGIN_SQL} as distance
    from places
    where ${visibilitySql} and ${MATCHES_FILTERS_SQL}
      and st_dwithin(to_geography(lat, lon), ${ORIGIN_SQL}, ${NEAREST_RADIUS_METERS}, false)
    order by distance limit ${NEAREST_PLACE_COUNT}`;
}

const selectNearest = defineStatement<
  [...FilterValues, lat: number, lon: number, viewerId: string | null],
  PlaceSummaryRow
>(
  'map_nearest',
  `(${buildNearestSql("status = 'approved'")})
  union all
  (${buildNearestSql("status = 'pending' and created_by = (select $9::uuid)")})
  order by distance limit ${NEAREST_PLACE_COUNT}`,
);

export async function listNearestPlaces(
  pool: Pool,
  viewer: Viewer,
  query: NearestQuery,
): Promise<Page<PlaceSummary>> {
  assertCanFilter(viewer, query);
  const rows = await selectNearest(pool, [
    ...toFilterValues(query),
    query.lat,
    query.lon,
    viewer.userId,
  ]);
  return { items: rows.map(toPlaceSummary), nextCursor: null };
}
