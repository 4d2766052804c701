import type { MapContent } from '@traction/core/api/map';
import type { BoundingBox } from '@traction/core/geo';
import { defineJsonQuery, type QueryDefinition } from '../database/batchedQuery';
import { FACETS_SQL, FILTER_PARAMETER_TYPES, type FilterArguments } from './filters';
import type { CellRange } from './grid';

/** With a `CellRange`, clusters come from `place_cells`. Without one, places are grouped on read. */
export interface ViewportArguments extends FilterArguments, BoundingBox, Partial<CellRange> {
  level: number;
  maxPinCount: number;
}

const MATCH_ARGUMENTS_SQL = 'facets, "minRating", "viewerId", boxes';

export const VIEWPORT_QUERY: QueryDefinition<ViewportArguments> = {
  name: 'selectMapContent',
  parameterTypes: {
    ...FILTER_PARAMETER_TYPES,
    west: 'float8',
    south: 'float8',
    east: 'float8',
    north: 'float8',
    level: 'integer',
    maxPinCount: 'integer',
    columns: 'integer[]',
    firstRow: 'integer',
    lastRow: 'integer',
  },
  // `offset 0` computes `facets` and `boxes` once. The inlined functions would do so for every row.
  sql: `(
    select coalesce(
      (select * from get_all_pins(${MATCH_ARGUMENTS_SQL}, "maxPinCount") where "maxPinCount" > 0),
      case
        when columns is null then (select * from get_grouped_places(${MATCH_ARGUMENTS_SQL}, level))
        else (select * from get_stored_clusters(${MATCH_ARGUMENTS_SQL}, level, columns, "firstRow", "lastRow"))
      end
    )
    from (select ${FACETS_SQL} as facets, to_boxes(west, south, east, north) as boxes offset 0) as view
  )`,
};

export const selectMapContent = defineJsonQuery<ViewportArguments, MapContent>(VIEWPORT_QUERY);
