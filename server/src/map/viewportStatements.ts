import { defineStatement } from '../database/statement';
import { MATCHES_FILTERS_SQL, REQUIRED_FACETS_SQL, type FilterValues } from './filters';
import { MAX_STORED_LEVEL, UNIT_LEVEL } from './grid';
import { PLACE_SUMMARY_SQL, type PlaceSummaryRow } from './placeSummary';

const MAX_PENDING_COUNT = 30;
// Finding the one match of a stored cell scans its places. In a fuller cell it stays a cluster.
const MAX_SCANNED_CELL_SIZE = 500;
const COLUMN_SHIFT = UNIT_LEVEL - MAX_STORED_LEVEL;

export type ViewportValues = [
  ...filters: FilterValues,
  west: number,
  south: number,
  east: number,
  north: number,
  viewerId: string | null,
  level: number,
  columns: number[],
];

/** A place, or a cluster when `id` is null. */
export type ViewportRow =
  PlaceSummaryRow | { id: null; count: number; clusterLat: number; clusterLon: number };

const LEVEL_SQL = '(select $12::integer)';
const CELL_SHIFT_SQL = `(select ${UNIT_LEVEL} - $12::integer)`;
const COLUMNS_SQL = '(select $13::integer[])::integer[]';

const IS_WITHIN_BOUNDS_SQL = `
  case when $7::float8 <= $9::float8 then lon between $7 and $9 and lat between $8 and $10
  else (lon >= $7 or lon <= $9) and lat between $8 and $10 end`;

const PENDING_PLACES_SQL = `
  select 1, null, null, ${PLACE_SUMMARY_SQL} from places
  where status = 'pending' and created_by = (select $11::uuid)
    and ${IS_WITHIN_BOUNDS_SQL} and ${MATCHES_FILTERS_SQL}
  order by created_at desc limit ${MAX_PENDING_COUNT}`;

const MATCHING_PLACES_SQL = `
  from places
  where status = 'approved' and grid_x >> ${COLUMN_SHIFT} = any (${COLUMNS_SQL})
    and grid_y between (select to_grid_y($10)) and (select to_grid_y($8))
    and ${MATCHES_FILTERS_SQL} and ${IS_WITHIN_BOUNDS_SQL}`;

/** Reads the places of a small box: all as pins up to `maxPinCount`, else grouped by cell. */
export const selectFromPlaces = defineStatement<
  [...ViewportValues, maxPinCount: number],
  ViewportRow
>(
  'map_viewport_from_places',
  `with pins as materialized (
    select ${PLACE_SUMMARY_SQL} ${MATCHING_PLACES_SQL} limit (select $14::integer + 1)
  )
  select 1 as count, null::float8 as "clusterLat", null::float8 as "clusterLon", *
  from pins
  where (select count(*) from pins) <= $14
  union all
  select cell.count, cell.lat, cell.lon, pin.*
  from (
    select count(*)::integer, avg(lat) as lat, avg(lon) as lon, (array_agg(id))[1] as first_id
    ${MATCHING_PLACES_SQL}
    group by grid_x >> ${CELL_SHIFT_SQL}, grid_y >> ${CELL_SHIFT_SQL}
  ) cell
  left join lateral (
    select ${PLACE_SUMMARY_SQL} from places where cell.count = 1 and id = cell.first_id limit 1
  ) pin on true
  where (select count(*) from pins) > $14
  union all
  (${PENDING_PLACES_SQL})`,
);

/** Counts the matches of each cell of a large box from the bitmaps in `place_cells`. */
export const selectFromCells = defineStatement<ViewportValues, ViewportRow>(
  'map_viewport_from_cells',
  `select cell.count, cell.lat as "clusterLat", cell.lon as "clusterLon", pin.*
  from (
    select
      x::integer, y::integer,
      bit_count(bit_and(members))::integer as count,
      length(bit_and(members)) as size,
      avg(lat_sum / nullif(bit_count(members), 0)) as lat,
      avg(lon_sum / nullif(bit_count(members), 0)) as lon
    from place_cells
    where level = ${LEVEL_SQL} and x = any (${COLUMNS_SQL})
      and y between (select to_grid_y($10) >> ${CELL_SHIFT_SQL})
        and (select to_grid_y($8) >> ${CELL_SHIFT_SQL})
      and facet = any ((select list_facets(${REQUIRED_FACETS_SQL}))::integer[])
    group by place_cells.x, place_cells.y
  ) cell
  left join lateral (
    select ${PLACE_SUMMARY_SQL} from places
    where cell.count = 1 and cell.size <= ${MAX_SCANNED_CELL_SIZE} and status = 'approved'
      and grid_x >> ${COLUMN_SHIFT} = any (array(select generate_series(
        cell.x << (${MAX_STORED_LEVEL} - $12), ((cell.x + 1) << (${MAX_STORED_LEVEL} - $12)) - 1
      )))
      and grid_y >= cell.y << ${CELL_SHIFT_SQL} and grid_y < (cell.y + 1) << ${CELL_SHIFT_SQL}
      and ${MATCHES_FILTERS_SQL}
    limit 1
  ) pin on true
  where cell.count > 0
  union all
  (${PENDING_PLACES_SQL})`,
);
