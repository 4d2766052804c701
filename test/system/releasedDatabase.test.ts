import { eventRoutes } from '@traction/core/api/events';
import { feedRoutes } from '@traction/core/api/feed';
import { mapRoutes } from '@traction/core/api/map';
import { notificationRoutes } from '@traction/core/api/notifications';
import { recordRoutes } from '@traction/core/api/records';
import { reviewRoutes } from '@traction/core/api/reviews';
import { sessionRoutes } from '@traction/core/api/sessions';
import { skillRoutes } from '@traction/core/api/skills';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { signInDevAthlete } from '../../dev/server/apiClient';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
import { TEST_LOGINS } from '../../dev/testLogins';
import { runWithPool } from '../../server/src/commands/withPool';
import { migrateDatabase } from '../../server/src/database/migrate';
import { getIds, listAllItems } from '../support/community';
import { getPlace } from '../support/contributions';
import {
  listReleases,
  listStoredQueueEntries,
  listStoredSessions,
  listStoredValues,
  readDatabaseDump,
  readPhoneSample,
  sortById,
} from '../support/releaseFixtures';

const SCHEMA_QUERY = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable) as definition
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conname from pg_constraint where connamespace = 'public'::regnamespace
  union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
  union all select concat_ws(' ', enumtypid::regtype, enumlabel) from pg_enum
  union all select concat_ws(' ', proname, prosrc)
    from pg_proc where pronamespace = 'public'::regnamespace
  order by definition`;

async function listSchemaDefinitions({ url }) {
  const { rows } = await runWithPool(url, pool => pool.query(SCHEMA_QUERY));
  return rows.map(row => row.definition);
}

async function installPostgis(pool) {
  await pool.query('create extension postgis');
}

async function startUpgradedServer(release) {
  const database = await createTemporaryDatabase(installPostgis);
  try {
    // The dump clears its connection's search_path, so the migrations use another pool.
    await runWithPool(database.url, pool => pool.query(readDatabaseDump(release)));
    await runWithPool(database.url, migrateDatabase);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return startTemporaryServer({ database });
}

function signInAs(server, { subject, name }) {
  return signInDevAthlete(server.url, subject, { displayName: name });
}

describe.each(listReleases())('the database of %s, restored and migrated', release => {
  const sample = readPhoneSample(release);
  let server;
  let athlete;

  beforeAll(async () => {
    server = await startUpgradedServer(release);
    athlete = await signInAs(server, TEST_LOGINS.athlete);
  });
  afterAll(() => server?.stop());

  /** Fails on an empty result, which would let a comparison pass without checking anything. */
  async function selectRows(table, columns, filter = {}) {
    const rows = await server.context.db
      .selectFrom(table)
      .select(columns)
      .where(builder => builder.and(filter))
      .execute();
    expect(rows).not.toEqual([]);
    return rows;
  }

  it('has the schema of a new database, so no released migration was edited', async () => {
    const newDatabase = await createTemporaryDatabase(migrateDatabase);
    onTestFinished(newDatabase.drop);
    const expected = await listSchemaDefinitions(newDatabase);
    expect(await listSchemaDefinitions(server.database)).toEqual(expected);
  });

  it('signs the athlete in to the account that the phone stored', () => {
    const [{ user }] = listStoredValues(sample, 'device/login');
    expect(athlete.user).toMatchObject({ id: user.id, level: user.level, goals: user.goals });
  });

  it('returns every approved place', async () => {
    const rows = await selectRows('places', ['id', 'name', 'lat', 'lon'], { status: 'approved' });
    expect(await Promise.all(rows.map(row => getPlace(athlete, row)))).toMatchObject(rows);
  });

  it('counts every approved place on the map', async () => {
    const rows = await selectRows('places', ['id'], { status: 'approved' });
    const { places, clusters } = await athlete.call(mapRoutes.getViewport, {
      query: { bbox: [-5, 41, 10, 52], zoom: 5 },
    });
    expect(clusters.reduce((total, { count }) => total + count, places.length)).toBe(rows.length);
  });

  it('finds a place by name', async () => {
    const { places } = await athlete.call(mapRoutes.search, { query: { q: 'anneaux' } });
    expect(places).toMatchObject([{ name: 'Quai des Anneaux (demo)' }]);
  });

  it('returns the reviews of a place', async () => {
    const [{ placeId }] = await selectRows('reviews', ['placeId']);
    const rows = await selectRows('reviews', ['id', 'stars', 'text'], { placeId });
    const reviews = await listAllItems(athlete, reviewRoutes.listReviews, {
      params: { id: placeId },
    });
    expect(sortById(reviews)).toMatchObject(sortById(rows));
  });

  it('returns every record', async () => {
    const moderator = await signInAs(server, TEST_LOGINS.moderator);
    const rows = await selectRows('records', ['id', 'skillId', 'value', 'status']);
    const records = rows.map(({ id }) =>
      moderator.call(recordRoutes.getRecord, { params: { id } }),
    );
    expect(await Promise.all(records)).toMatchObject(rows);
  });

  it('ranks every athlete who has a validated record of a skill', async () => {
    const filter = { skillId: 'front-lever', status: 'validated' };
    const rows = await selectRows('records', ['userId'], filter);
    const entries = await listAllItems(athlete, skillRoutes.getSkillBoard, {
      params: { id: filter.skillId },
    });
    const toUserIds = items => new Set(items.map(item => item.userId));
    expect(toUserIds(entries)).toEqual(toUserIds(rows));
  });

  it('returns the events that the athlete attends', async () => {
    const rows = await selectRows('eventAttendees', ['eventId as id'], { userId: athlete.id });
    const events = rows.map(params => athlete.call(eventRoutes.getEvent, { params }));
    expect(await Promise.all(events)).toMatchObject(rows);
  });

  it('returns the activities of the athlete', async () => {
    const rows = await selectRows('activities', ['id', 'kind', 'details'], { userId: athlete.id });
    const activities = await listAllItems(athlete, feedRoutes.listAthleteActivities, {
      params: { id: athlete.id },
    });
    expect(sortById(activities)).toMatchObject(sortById(rows));
  });

  it('returns the notifications of the athlete', async () => {
    const rows = await selectRows('notifications', ['id'], { userId: athlete.id });
    const notifications = await listAllItems(athlete, notificationRoutes.listNotifications, {});
    expect(getIds(sortById(notifications))).toEqual(getIds(sortById(rows)));
  });

  it('holds the whole history of the phone once its pending requests are sent', async () => {
    const ownServer = await startUpgradedServer(release);
    onTestFinished(ownServer.stop);
    const client = await signInAs(ownServer, TEST_LOGINS.athlete);

    for (const { request, refusal } of listStoredQueueEntries(sample)) {
      const { method, url, body } = request;
      if (!refusal) await client.call({ method, path: url }, { body });
    }

    const sessions = await listAllItems(client, sessionRoutes.listSessions, {});
    expect(sortById(sessions)).toMatchObject(sortById(listStoredSessions(sample)));
  });
});
