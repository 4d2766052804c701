import { feedRoutes, REACTION_TYPES } from '@traction/core/api/feed';
import { peopleRoutes } from '@traction/core/api/people';
import { safetyRoutes } from '@traction/core/api/safety';
import { sql } from 'kysely';
import { signInDevAthlete, type DevAthlete } from '../server/apiClient';
import type { DemoWorld } from './demoWorld';

const REACTED_ACTIVITY_COUNT = 30;

async function followAthletes(follower: DevAthlete, followees: DevAthlete[]): Promise<void> {
  for (const { id } of followees)
    await follower.call(peopleRoutes.followAthlete, { params: { id } });
}

/** The demo athlete gets four mutual follows, a followee, a follower and two strangers. */
export async function seedFollows({ athlete, moderator, otherAthletes }: DemoWorld): Promise<void> {
  await followAthletes(athlete, otherAthletes.slice(0, 5));
  await followAthletes(moderator, otherAthletes.slice(0, 3));
  for (const follower of [...otherAthletes.slice(0, 4), ...otherAthletes.slice(5, 6)]) {
    await followAthletes(follower, [athlete]);
  }
  for (const [index, follower] of otherAthletes.entries()) {
    await followAthletes(follower, otherAthletes.slice(index + 1, index + 3));
  }
}

/** Seeding earns badges all at once. This dates each card after its author's first workout. */
async function backdateBadgeCards({ server }: DemoWorld): Promise<void> {
  await sql`
    update activities as badges set created_at = workouts.created_at + interval '1 second'
    from (
      select user_id, min(created_at) as created_at from activities
      where kind = 'session' group by user_id
    ) as workouts
    where badges.user_id = workouts.user_id and badges.kind = 'badge'
      and badges.created_at > now() - interval '10 minutes'`.execute(server.context.db);
}

async function reactToFeed(athlete: DevAthlete, athleteIndex: number): Promise<void> {
  const { items } = await athlete.call(feedRoutes.listFeed, {
    query: { scope: 'community', limit: REACTED_ACTIVITY_COUNT },
  });
  for (const [activityIndex, { id, userId, kind }] of items.entries()) {
    // An index past the end of REACTION_TYPES is no reaction, so records get the most.
    const indexRange = kind === 'record' ? 4 : 7;
    const type =
      REACTION_TYPES[(athleteIndex * (1 + (activityIndex % 3)) + activityIndex) % indexRange];
    if (type && userId !== athlete.id)
      await athlete.call(feedRoutes.addReaction, { params: { id, type } });
  }
}

async function reportSpamAccount({ server, otherAthletes }: DemoWorld): Promise<void> {
  const { id } = await signInDevAthlete(server.url, 'demo-spam', {
    displayName: 'Cheap Whey Demo',
  });
  await otherAthletes[0]?.call(safetyRoutes.reportContent, {
    body: {
      target: { kind: 'athlete', id },
      category: 'spam',
      note: 'Demo report: the name is an advert.',
    },
  });
}

/** Also leaves one report in the moderators' queue. */
export async function seedReactions(world: DemoWorld): Promise<void> {
  await backdateBadgeCards(world);
  await Promise.all(world.otherAthletes.map(reactToFeed));
  await reportSpamAccount(world);
}
