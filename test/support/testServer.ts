import { randomUUID } from 'node:crypto';
import { authRoutes } from '@traction/core/api/auth';
import { DAY_MS } from '@traction/core/duration';
import { encodeAmenityMask, encodeEquipmentMask } from '@traction/core/equipment';
import { createDevClient, signInDevAthlete } from '../../dev/server/apiClient';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
import { migrateDatabase } from '../../server/src/database/migrate';
import { prepareDatabase } from '../../server/src/database/prepare';
import { runDueJobs } from '../../server/src/jobs/worker';

export const PARIS = { lat: 48.8566, lon: 2.3522 };

/** Starts the real server on a database and a media directory of its own. */
export async function startTestServer({ hasGazetteer = false, ...options } = {}) {
  const database = await createTemporaryDatabase(hasGazetteer ? prepareDatabase : migrateDatabase);
  const server = await startTemporaryServer({ database, ...options });
  const { db, callers } = server.context;

  async function updateUser(userId, columns) {
    await db.updateTable('users').set(columns).where('id', '=', userId).execute();
    callers.evictUser(userId);
  }

  function createAthlete(profile = {}) {
    return signInDevAthlete(server.url, randomUUID(), { displayName: 'Test Athlete', ...profile });
  }

  return {
    ...server,
    db,
    anonymous: createDevClient(server.url),
    updateUser,
    createAthlete,
    async createModerator(profile = {}) {
      const moderator = await createAthlete({ displayName: 'Test Moderator', ...profile });
      await updateUser(moderator.id, { role: 'moderator' });
      return moderator;
    },
    async createGuest() {
      const { token } = await createDevClient(server.url).call(authRoutes.createGuestToken);
      return createDevClient(server.url, token);
    },
    grantPro(userId) {
      return updateUser(userId, { proExpiresAt: new Date(Date.now() + DAY_MS).toISOString() });
    },
    /** Inserts an approved park, as an import would leave it. */
    insertPlace({ equipment = [], amenities = [], ...columns } = {}) {
      const equipmentMask = encodeEquipmentMask(equipment);
      return db
        .insertInto('places')
        .values({
          ...PARIS,
          type: 'park',
          name: 'Test Park',
          address: 'Paris',
          town: 'Paris',
          country: 'FR',
          status: 'approved',
          equipmentMask,
          importedEquipmentMask: equipmentMask,
          amenityMask: encodeAmenityMask(amenities),
          ...columns,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
    runJobs: () => runDueJobs(server.context),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
