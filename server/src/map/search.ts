import {
  MIN_SEARCH_LENGTH,
  type PlaceSummary,
  type SearchQuery,
  type SearchResults,
  type Town,
} from '@traction/core/api/map';
import type { Locale } from '@traction/core/locale';
import { foldText } from '@traction/core/text';
import type { Pool } from 'pg';
import type { Viewer } from '../auth/caller';
import { defineStatement } from '../database/statement';
import { getCountryName } from '../geo/countryNames';

interface TownRow extends Omit<Town, 'region'> {
  subdivision: string;
}

const selectMatches = defineStatement<
  [text: string, lat: number | null, lon: number | null, viewerId: string | null],
  { summary: PlaceSummary } | { summary: null; matchedTown: TownRow }
>(
  'map_search',
  `select summary, (
    select json_build_object(
      'id', id, 'name', match.town_name, 'country', country, 'subdivision', subdivision,
      'lat', lat, 'lon', lon, 'population', population
    )
    from towns where id = match.town_id
  ) as "matchedTown"
  from search_map($1, point($3, $2), $4) match`,
);

function toTown({ subdivision, ...town }: TownRow, locale: Locale): Town {
  const countryName = getCountryName(town.country, locale);
  return { ...town, region: subdivision ? `${countryName} (${subdivision})` : countryName };
}

/** The matching and ranking rules are the functions of 0004_search.sql and 0016_search.sql. */
export async function searchMap(
  pool: Pool,
  viewer: Viewer,
  { q, lat, lon }: SearchQuery,
  locale: Locale,
): Promise<SearchResults> {
  const results: SearchResults = { places: [], towns: [] };
  if (foldText(q).length < MIN_SEARCH_LENGTH) return results;

  for (const row of await selectMatches(pool, [q, lat ?? null, lon ?? null, viewer.userId])) {
    if (row.summary === null) results.towns.push(toTown(row.matchedTown, locale));
    else results.places.push(row.summary);
  }
  return results;
}
