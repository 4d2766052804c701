import type { MapContent } from '@traction/core/api/map';
import type { BoundingBox } from '@traction/core/geo';
import { defineJsonQuery, type QueryDefinition } from '../database/batchedQuery';
import { FILTER_ARGUMENTS_SQL, FILTER_PARAMETER_TYPES, type FilterArguments } from './filters';

interface ViewportArguments extends FilterArguments, BoundingBox {
  level: number;
}

export interface StreetArguments extends ViewportArguments {
  maxPinCount: number;
}

interface OverviewArguments extends ViewportArguments {
  columns: number[];
  firstRow: number;
  lastRow: number;
}

const VIEWPORT_PARAMETER_TYPES = {
  ...FILTER_PARAMETER_TYPES,
  west: 'float8',
  south: 'float8',
  east: 'float8',
  north: 'float8',
  level: 'integer',
};

const VIEWPORT_ARGUMENTS_SQL = `${FILTER_ARGUMENTS_SQL}, to_boxes(west, south, east, north), level`;

export const STREET_QUERY: QueryDefinition<StreetArguments> = {
  name: 'selectStreetContent',
  parameterTypes: { ...VIEWPORT_PARAMETER_TYPES, maxPinCount: 'integer' },
  sql: `get_street_content(${VIEWPORT_ARGUMENTS_SQL}, "maxPinCount")`,
};

export const selectStreetContent = defineJsonQuery<StreetArguments, MapContent>(STREET_QUERY);

export const selectOverviewContent = defineJsonQuery<OverviewArguments, MapContent>({
  name: 'selectOverviewContent',
  parameterTypes: {
    ...VIEWPORT_PARAMETER_TYPES,
    columns: 'integer[]',
    firstRow: 'integer',
    lastRow: 'integer',
  },
  sql: `(select * from get_overview_content(${VIEWPORT_ARGUMENTS_SQL}, columns, "firstRow", "lastRow"))`,
});
