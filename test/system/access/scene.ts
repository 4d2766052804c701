import { randomUUID } from 'node:crypto';
import { correctionRoutes } from '@traction/core/api/corrections';
import { photoRoutes } from '@traction/core/api/photos';
import { placeModerationRoutes } from '@traction/core/api/placeModeration';
import { reportRoutes } from '@traction/core/api/reports';
import { safetyRoutes } from '@traction/core/api/safety';
import { sessionRoutes } from '@traction/core/api/sessions';
import { trainingRoutes } from '@traction/core/api/training';
import { DAY_MS } from '@traction/core/duration';
import { createDevClient } from '../../../dev/server/apiClient';
import { blockAthlete, postWorkout } from '../../support/community';
import {
  getTimeFromNow,
  sendCheckIn,
  sendDecision,
  sendReview,
  submitPhoto,
  submitPlace,
} from '../../support/contributions';
import { createAttendee, createTestEvent } from '../../support/events';
import { insertAthlete } from '../../support/insertAthlete';
import { createPendingRecord, createValidatedRecord } from '../../support/records';
import { buildSession, buildSet } from '../../support/sessions';

export const PRIVATE_TEXTS = {
  pendingPlaceName: 'Undecided Park',
  reportNote: 'Private report note',
  correctionNote: 'Private correction note',
  contentReportNote: 'Private content report note',
  sessionTitle: 'Private workout title',
  exerciseName: 'Private exercise name',
  planName: 'Private plan name',
};

export const PLAN_INPUT = {
  name: 'Test Plan',
  level: 'beginner',
  days: [[{ exerciseId: 'dip', sets: 3, reps: 8, restSec: 60 }]],
};

async function createPersona({ server }, columns) {
  const athlete = await insertAthlete(server.db, columns);
  return { ...createDevClient(server.url, athlete.token), ...athlete };
}

function findRow({ server }, table, column, value) {
  return server.db
    .selectFrom(table)
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirstOrThrow();
}

/** Inserts the row of an unattached photo, without files. */
export async function insertUpload({ server }, userId) {
  const id = randomUUID();
  await server.db.insertInto('media').values({ id, userId, kind: 'photo' }).execute();
  return id;
}

async function createWithNewId(scene, route, body) {
  const params = { id: randomUUID() };
  await (await scene.get('owner')).call(route, { params, body });
  return params;
}

async function createAtPlace(scene, route, body) {
  return (await scene.get('owner')).call(route, { params: await scene.get('place'), body });
}

async function approveSubmission(scene, route, submission) {
  await sendDecision(await scene.get('moderator'), route, submission);
  return submission;
}

/** Every resource belongs to the owner, who has Pro and has blocked `blocked`. */
const FACTORIES = {
  anonymous: ({ server }) => server.anonymous,
  guest: ({ server }) => server.createGuest(),
  stranger: scene => createPersona(scene, { displayName: 'Persona Stranger' }),
  owner: scene =>
    createPersona(scene, { displayName: 'Persona Owner', proExpiresAt: getTimeFromNow(DAY_MS) }),
  suspended: scene =>
    createPersona(scene, { displayName: 'Persona Suspended', suspensionReason: 'Spam' }),
  moderator: scene => createPersona(scene, { displayName: 'Persona Moderator', role: 'moderator' }),
  async blocked(scene) {
    const athlete = await createPersona(scene, { displayName: 'Persona Blocked' });
    await blockAthlete(await scene.get('owner'), athlete);
    return athlete;
  },

  pendingPlace: async scene =>
    submitPlace(await scene.get('owner'), { name: PRIVATE_TEXTS.pendingPlaceName }),
  async place(scene) {
    return scene.server.insertPlace({ createdBy: (await scene.get('owner')).id });
  },
  review: async scene =>
    (await sendReview(await scene.get('owner'), await scene.get('place'))).body,
  checkIn: async scene =>
    (await sendCheckIn(await scene.get('owner'), await scene.get('place'))).body,
  async photo(scene) {
    const mediaId = await insertUpload(scene, (await scene.get('owner')).id);
    await createAtPlace(scene, photoRoutes.addPhotos, { mediaIds: [mediaId] });
    const photo = await findRow(scene, 'photos', 'mediaId', mediaId);
    return approveSubmission(scene, placeModerationRoutes.decidePhoto, photo);
  },
  pendingPhoto: async scene => submitPhoto(await scene.get('owner'), await scene.get('place')),
  async pendingPhotoMedia(scene) {
    const photo = await findRow(scene, 'photos', 'id', (await scene.get('pendingPhoto')).id);
    return { id: photo.mediaId };
  },
  report: scene =>
    createAtPlace(scene, reportRoutes.createReport, {
      kind: 'broken',
      note: PRIVATE_TEXTS.reportNote,
    }),
  correction: scene =>
    createAtPlace(scene, correctionRoutes.createCorrection, {
      kind: 'gone',
      note: PRIVATE_TEXTS.correctionNote,
    }),
  async notice(scene) {
    const { id: placeId } = await scene.get('place');
    const columns = { id: randomUUID(), placeId, kind: 'broken', endsAt: getTimeFromNow(DAY_MS) };
    await scene.server.db.insertInto('notices').values(columns).execute();
    return columns;
  },

  exercise: scene =>
    createWithNewId(scene, trainingRoutes.saveExercise, {
      name: PRIVATE_TEXTS.exerciseName,
      category: 'Strength',
    }),
  plan: scene =>
    createWithNewId(scene, trainingRoutes.savePlan, {
      ...PLAN_INPUT,
      name: PRIVATE_TEXTS.planName,
    }),
  session: async scene =>
    postWorkout(await scene.get('owner'), {
      title: PRIVATE_TEXTS.sessionTitle,
      sets: [buildSet({ exerciseId: (await scene.get('exercise')).id })],
    }),
  sessionImport: scene =>
    createWithNewId(scene, sessionRoutes.importSessions, { sessions: [buildSession()] }),
  sessionActivity: async scene =>
    findRow(scene, 'activities', 'refId', (await scene.get('session')).id),
  checkInActivity: async scene =>
    findRow(scene, 'activities', 'refId', (await scene.get('checkIn')).id),

  pendingRecord: async scene => createPendingRecord(scene.server, await scene.get('owner')),
  async record(scene) {
    const { id: placeId } = await scene.get('place');
    return createValidatedRecord(scene.server, await scene.get('owner'), { placeId });
  },
  async event(scene, capacity = 10) {
    const organizer = await scene.get('owner');
    const { id: placeId } = await scene.get('place');
    return (await createTestEvent(scene.server, { organizer, placeId, capacity })).event;
  },
  async fullEvent(scene) {
    const event = await FACTORIES.event(scene, 2);
    await createAttendee(scene.server, event);
    return event;
  },
  async contentReport(scene) {
    const { id } = await scene.get('owner');
    const reporter = await createPersona(scene, { displayName: 'Test Reporter' });
    const note = PRIVATE_TEXTS.contentReportNote;
    await reporter.call(safetyRoutes.reportContent, {
      body: { target: { kind: 'athlete', id }, category: 'spam', note },
    });
    return findRow(scene, 'contentReports', 'targetId', id);
  },
};

/** A set of callers and resources, each created on first use. */
export function createScene(server) {
  const fixtures = new Map();
  const scene = {
    server,
    get(name) {
      if (!fixtures.has(name)) fixtures.set(name, FACTORIES[name](scene));
      return fixtures.get(name);
    },
    async getAll() {
      const fixturesByName = {};
      for (const name of Object.keys(FACTORIES)) fixturesByName[name] = await scene.get(name);
      return fixturesByName;
    },
  };
  return scene;
}
