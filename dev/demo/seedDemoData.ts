import { signInDevAthlete } from '../server/apiClient';
import type { DevServer } from '../server/startDevServer';
import { TEST_LOGINS } from '../testLogins';
import { seedFollows, seedReactions } from './community';
import { seedContributions } from './contributions';
import type { DemoWorld } from './demoWorld';
import { seedEvents } from './events';
import { seedPlaces } from './map';
import { seedRecords } from './records';
import { seedSessions } from './sessions';

// Made up: none of these athletes exists.
const OTHER_NAMES = ['Inès', 'Malik', 'Chloé', 'Yanis', 'Awa', 'Théo', 'Léna', 'Hugo'];
const ADVANCED_ATHLETE_COUNT = 4;

async function createDemoWorld(server: DevServer): Promise<DemoWorld> {
  const { athlete, moderator } = TEST_LOGINS;
  const [homePark, ...otherPlaces] = await seedPlaces(server.context.db);
  if (!homePark) throw new Error('seedPlaces returned no rows');
  return {
    server,
    homePark,
    otherPlaces,
    athlete: await signInDevAthlete(server.url, athlete.subject, {
      displayName: athlete.name,
      level: 'intermediate',
      goals: ['strength', 'skills'],
    }),
    moderator: await signInDevAthlete(server.url, moderator.subject, {
      displayName: moderator.name,
    }),
    otherAthletes: await Promise.all(
      OTHER_NAMES.map((name, index) =>
        signInDevAthlete(server.url, `demo-${index}`, {
          displayName: `${name} Demo`,
          level: index < ADVANCED_ATHLETE_COUNT ? 'advanced' : 'intermediate',
        }),
      ),
    ),
  };
}

/** Fills a new database with made-up data through the real API. Returns null on later runs. */
export async function seedDemoData(server: DevServer): Promise<DemoWorld | null> {
  const demoIdentity = await server.context.db
    .selectFrom('identities')
    .select('userId')
    .where('subject', '=', 'demo-0')
    .executeTakeFirst();
  if (demoIdentity) return null;

  const world = await createDemoWorld(server);
  await seedFollows(world);
  await seedSessions(world);
  await seedContributions(world);
  await seedRecords(world);
  await seedEvents(world);
  await seedReactions(world);
  return world;
}
