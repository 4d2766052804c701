import { sql } from 'kysely';
import type { Pool } from 'pg';
import { createDatabase, type Database } from '../database/connection';
import { acquireTransactionLock, runTransaction } from '../database/transaction';
import { readGeoNamesTowns, type GeoNamesTown } from './geoNames';

const BATCH_SIZE = 10_000;
const MIN_POPULATION = 500;
// Most athletes are in France, so its towns rank like foreign ones ten times their size.
const FRANCE_WEIGHT = 10;

function computeImportance({ population, country }: GeoNamesTown): number {
  return Math.log(Math.max(population, MIN_POPULATION) * (country === 'FR' ? FRANCE_WEIGHT : 1));
}

async function insertTowns(transaction: Database, towns: GeoNamesTown[]): Promise<void> {
  const rows = towns.map(town => ({ ...town, importance: computeImportance(town) }));
  await sql`
    with batch as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as town (
        id integer, name text, aliases text[], country text, subdivision text, lat float8,
        lon float8, population integer, "timeZone" text, "isDistrict" boolean, importance real
      )
    ),
    inserted_towns as (
      insert into towns (id, name, country, subdivision, lat, lon, population, time_zone, is_district)
      select id, name, country, subdivision, lat, lon, population, "timeZone", "isDistrict" from batch
    )
    insert into town_names (town_id, name, is_alias, importance)
    select id, name, false, importance from batch
    union all
    select id, unnest(aliases), true, importance from batch`.execute(transaction);
}

/** Loads the towns of the world, unless they are already there. */
export async function loadGazetteer(pool: Pool): Promise<void> {
  await runTransaction(createDatabase(pool), async transaction => {
    await acquireTransactionLock(transaction, 'gazetteer');
    if (await transaction.selectFrom('towns').select('id').limit(1).executeTakeFirst()) return;

    for await (const towns of readGeoNamesTowns(BATCH_SIZE)) await insertTowns(transaction, towns);
    await sql`
      insert into search_dictionary
      select distinct unnest(tsvector_to_array(search_words)) collate "C" from town_names order by 1
      on conflict do nothing;
      select gin_clean_pending_list('town_names_major_words');
      select gin_clean_pending_list('town_names_minor_words');
      analyze towns, town_names, search_dictionary`.execute(transaction);
  });
}
