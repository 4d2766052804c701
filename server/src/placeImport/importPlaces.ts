import { randomUUID } from 'node:crypto';
import { buildSites, type Site } from '@traction/core/placeFiles/buildSites';
import type { PlaceFile, PlaceFileSource, SkipCounts } from '@traction/core/placeFiles/placeFile';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { getLocalCountryName } from '../geo/countryNames';
import { findNearestTowns } from '../geo/towns';
import { matchSites, type SiteMatch } from './matchSites';
import {
  enrichPlaces,
  insertPlaces,
  recordFeatures,
  type Assignment,
  type NewPlace,
} from './writePlaces';

const BATCH_SIZE = 2000;

/** The added, merged, known and skipped counts add up to `entryCount`. */
export interface ImportReport {
  source: PlaceFileSource;
  entryCount: number;
  addedParkCount: number;
  addedGymCount: number;
  /** Entries that joined another entry of the file, or a place already on the map. */
  mergedCount: number;
  /** Entries that an earlier run imported. */
  knownCount: number;
  skipCounts: SkipCounts;
  /** Existing places that gained equipment, amenities or a name. */
  updatedPlaceCount: number;
}

export type ProgressListener = (matchedSiteCount: number, siteCount: number) => void;

interface ImportPlan {
  newPlaces: NewPlace[];
  existingPlaces: Assignment[];
}

async function toNewPlaces(db: Database, matches: SiteMatch[]): Promise<NewPlace[]> {
  const nearestTowns = await findNearestTowns(
    db,
    matches.map(match => match.site),
  );
  return matches.map(({ site, newFeatures }, index) => {
    const { name = '', country = '' } = nearestTowns[index] ?? {};
    const town = site.town || name;
    const addressParts = [site.street, town, country && getLocalCountryName(country)];
    const address = addressParts.filter(Boolean).join(', ');
    return { placeId: randomUUID(), site, newFeatures, address, town, country };
  });
}

async function planImport(
  db: Database,
  source: PlaceFileSource,
  sites: Site[],
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const plan: ImportPlan = { newPlaces: [], existingPlaces: [] };
  for (let offset = 0; offset < sites.length; offset += BATCH_SIZE) {
    const matches = await matchSites(db, source, sites.slice(offset, offset + BATCH_SIZE));
    plan.existingPlaces.push(
      ...matches.filter((match): match is Assignment => match.placeId !== null),
    );
    plan.newPlaces.push(
      ...(await toNewPlaces(
        db,
        matches.filter(match => match.placeId === null),
      )),
    );
    onProgress?.(offset + matches.length, sites.length);
  }
  return plan;
}

/** Imports `file` in one transaction. Importing the same file again changes nothing. */
export async function importPlaces(
  db: Database,
  file: PlaceFile,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  const { source } = file;
  const { sites, skipCounts } = buildSites(file);

  return runTransaction(db, async transaction => {
    await acquireTransactionLock(transaction, 'place-import');
    const { newPlaces, existingPlaces } = await planImport(transaction, source, sites, onProgress);
    const updatedPlaceCount = await enrichPlaces(transaction, source, existingPlaces);
    await insertPlaces(transaction, source, newPlaces);
    await recordFeatures(transaction, source, newPlaces, { hasCreatedPlace: true });
    await recordFeatures(transaction, source, existingPlaces, { hasCreatedPlace: false });
    await sql`analyze places, place_cells, imported_features`.execute(transaction);

    const newFeatureCount = [...newPlaces, ...existingPlaces].flatMap(
      place => place.newFeatures,
    ).length;
    return {
      source,
      entryCount: file.entries.length,
      addedParkCount: newPlaces.filter(place => place.site.type === 'park').length,
      addedGymCount: newPlaces.filter(place => place.site.type === 'gym').length,
      mergedCount: newFeatureCount - newPlaces.length,
      knownCount: sites.flatMap(site => site.features).length - newFeatureCount,
      skipCounts,
      updatedPlaceCount,
    };
  });
}
