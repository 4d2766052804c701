import { correctionRoutes } from '@traction/core/api/corrections';
import { photoRoutes } from '@traction/core/api/photos';
import { placeModerationRoutes } from '@traction/core/api/placeModeration';
import { placeRoutes } from '@traction/core/api/places';
import { reportRoutes } from '@traction/core/api/reports';
import { DAY_MS } from '@traction/core/duration';
import { offsetNorth } from '@traction/core/geo';
import type { DevAthlete } from '../server/apiClient';
import type { DemoPlace, DemoWorld } from './demoWorld';
import { drawParkPhoto, type PaletteName, type RigName } from './parkPhotos';

interface SubmissionWorld extends DemoWorld {
  photographer: DevAthlete;
  contributor: DevAthlete;
  /** Has a notice and an open report. */
  reportedPark: DemoPlace;
  correctedPark: DemoPlace;
}

async function submitPhoto(
  athlete: DevAthlete,
  { id }: DemoPlace,
  rig: RigName,
  palette: PaletteName,
): Promise<void> {
  const mediaIds = [await athlete.upload(await drawParkPhoto(rig, palette))];
  await athlete.call(photoRoutes.addPhotos, { params: { id }, body: { mediaIds } });
}

async function seedPhotos(world: SubmissionWorld): Promise<void> {
  const { photographer, moderator, homePark } = world;
  await submitPhoto(photographer, homePark, 'wallBars', 'night');
  await submitPhoto(photographer, homePark, 'bars', 'morning');
  await submitPhoto(photographer, homePark, 'wallBars', 'sunset');
  await submitPhoto(photographer, world.reportedPark, 'rings', 'autumn');
  for (const { id } of (await moderator.call(placeModerationRoutes.listPhotos)).items) {
    await moderator.call(placeModerationRoutes.decidePhoto, {
      params: { id },
      body: { decision: 'approve' },
    });
  }
  await submitPhoto(world.athlete, world.reportedPark, 'rings', 'sunset');
}

async function seedReports({
  athlete,
  contributor,
  moderator,
  reportedPark,
}: SubmissionWorld): Promise<void> {
  const params = { id: reportedPark.id };
  const report = await athlete.call(reportRoutes.createReport, {
    params,
    body: { kind: 'construction', note: 'Ils refont le sol.' },
  });
  const notice = {
    text: 'Sol en réfection. Les anneaux restent accessibles.',
    endsAt: new Date(Date.now() + 21 * DAY_MS).toISOString(),
  };
  await moderator.call(placeModerationRoutes.decideReport, {
    params: { id: report.id },
    body: { decision: 'approve', notice },
  });
  await contributor.call(reportRoutes.createReport, {
    params,
    body: { kind: 'broken', note: 'La barre haute tourne sur elle-même.' },
  });
}

async function seedCorrections({
  athlete,
  contributor,
  moderator,
  correctedPark,
}: SubmissionWorld): Promise<void> {
  const params = { id: correctedPark.id };
  const correction = await athlete.call(correctionRoutes.createCorrection, {
    params,
    body: { kind: 'gone' },
  });
  await moderator.call(placeModerationRoutes.decideCorrection, {
    params: correction,
    body: { decision: 'reject', reason: 'The park has reopened.' },
  });
  await contributor.call(correctionRoutes.createCorrection, {
    params,
    body: {
      kind: 'details',
      name: 'Jardin du Front Lever (demo)',
      position: offsetNorth(correctedPark, 40),
      note: 'Les agrès sont de l’autre côté du bassin.',
    },
  });
}

async function seedPendingPlaces({
  contributor,
  homePark,
  correctedPark,
}: SubmissionWorld): Promise<void> {
  await contributor.call(placeRoutes.createPlace, {
    body: {
      ...offsetNorth(homePark, 1500),
      type: 'park',
      name: 'Terrasse du Poirier (demo)',
      address: 'Made-up address',
      equipment: ['bars', 'dips', 'wallbars'],
      amenities: { lighting: true },
      mediaIds: [await contributor.upload(await drawParkPhoto('wallBars', 'morning'))],
    },
  });
  await contributor.call(placeRoutes.createPlace, {
    body: {
      ...offsetNorth(correctedPark, 18),
      type: 'park',
      name: 'Barres du Bassin (demo)',
      equipment: ['bars'],
    },
  });
}

/** Leaves decided submissions, and at least one item in each of the four place queues. */
export async function seedSubmissions(demoWorld: DemoWorld): Promise<void> {
  const [photographer, contributor] = demoWorld.otherAthletes;
  const [reportedPark, correctedPark] = demoWorld.otherPlaces;
  if (!photographer || !contributor || !reportedPark || !correctedPark) {
    throw new Error('seedSubmissions needs at least 2 otherAthletes and 2 otherPlaces');
  }
  const world = { ...demoWorld, photographer, contributor, reportedPark, correctedPark };
  await seedReports(world);
  await seedCorrections(world);
  await seedPhotos(world);
  await seedPendingPlaces(world);
}
