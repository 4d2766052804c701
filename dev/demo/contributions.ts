import { randomUUID } from 'node:crypto';
import { checkInRoutes } from '@traction/core/api/checkIns';
import { favoriteRoutes } from '@traction/core/api/favorites';
import { placeRoutes } from '@traction/core/api/places';
import { reviewRoutes } from '@traction/core/api/reviews';
import { HOUR_MS } from '@traction/core/duration';
import type { Equipment } from '@traction/core/equipment';
import type { DevAthlete } from '../server/apiClient';
import type { DemoWorld } from './demoWorld';
import { seedSubmissions } from './submissions';

const REVIEWS = [
  { stars: 5, text: 'Trois hauteurs de barre, un bon grip et un sol souple. Mon spot du matin.' },
  { stars: 4, text: 'Solid bars and room for muscle-ups. Busy after 6 pm, but people share.' },
  { stars: 5, text: 'Super ambiance, il y a toujours quelqu’un pour donner un conseil.' },
  { stars: 3, text: 'Les barres à dips sont un peu larges, et ça glisse après la pluie.' },
  { stars: 5, text: 'Lit until late, with a water fountain a minute away.' },
  { stars: 4, text: '' },
  { stars: 5, text: 'À l’ombre l’après-midi. Idéal pour bosser le front lever.' },
];

/** At the home park, by athlete index. Rings get one vote, so a check-in asks about them. */
const PRESENT_VOTES: Equipment[][] = [
  ['bars', 'dips', 'rings'],
  ['bars', 'dips'],
  ['bars', 'wallbars'],
  ['bars'],
];

function getTimeHoursAgo(hourCount: number): string {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

async function seedVisits(
  { homePark, otherPlaces }: DemoWorld,
  athlete: DevAthlete,
  athleteIndex: number,
): Promise<void> {
  const visitedPlaces = [
    homePark,
    ...otherPlaces.filter((_, index) => index % 4 === athleteIndex % 4),
  ];
  for (const [placeIndex, { id, lat, lon }] of visitedPlaces.entries()) {
    const at = getTimeHoursAgo(3 + athleteIndex * 17 + placeIndex * 53);
    await athlete.call(checkInRoutes.createCheckIn, {
      params: { id },
      body: { id: randomUUID(), lat, lon, at },
    });
    const review = REVIEWS[(athleteIndex + placeIndex * 2) % (REVIEWS.length + 1)];
    if (review)
      await athlete.call(reviewRoutes.saveReview, {
        params: { id },
        body: { ...review, createdAt: at },
      });
  }
  for (const equipment of PRESENT_VOTES[athleteIndex] ?? []) {
    await athlete.call(placeRoutes.saveVote, {
      params: { id: homePark.id, equipment },
      body: { present: true },
    });
  }
}

export async function seedContributions(world: DemoWorld): Promise<void> {
  await Promise.all(world.otherAthletes.map((athlete, index) => seedVisits(world, athlete, index)));
  for (const { id } of world.otherPlaces.slice(0, 3)) {
    await world.athlete.call(favoriteRoutes.addFavorite, { params: { id } });
  }
  await seedSubmissions(world);
}
