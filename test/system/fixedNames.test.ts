import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { insertTestTowns } from '../support/events';
import { createJpeg } from '../support/photos';
import { setUpTestServer } from '../support/setUpTestServer';
import { createVideo, SHOULD_SKIP_VIDEO_TESTS } from '../support/videos';

// The documented interface, as an outside program uses it: no schema and no client of ours.

const server = setUpTestServer();

const STRING = expect.any(String);
const NUMBER = expect.any(Number);
const ISO_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT.*Z$/);
const POSITION = { lat: 48.86, lon: 2.35 };
const AMENITIES = { lighting: true, parking: false, wheelchair: false, restrooms: false };
const VIEWPORT_PATH = '/places?bbox=2.34,48.85,2.36,48.87&zoom=15';

let moderator;

async function sendRequest({ token }, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
}

async function callApi(...request) {
  const { status, body } = await sendRequest(...request);
  if (status >= 300) throw new Error(`status=${status} body=${JSON.stringify(body)}`);
  return body;
}

async function signIn({ provider = 'google', subject = randomUUID() } = {}) {
  const identity = { provider, subject, name: 'Outside Athlete' };
  const { idToken } = await callApi({}, 'POST', '/dev/identity', identity);
  return callApi({}, 'POST', `/auth/${provider}`, { idToken });
}

function submitPlace(athlete, fields = {}) {
  const place = { type: 'park', name: 'Outside Park', ...POSITION, amenities: AMENITIES };
  return callApi(athlete, 'POST', '/places', { ...place, equipment: ['bars'], ...fields });
}

function sendDecision(queue, { id }, body = { decision: 'approve' }) {
  return callApi(moderator, 'POST', `/moderation/${queue}/${id}`, body);
}

async function createApprovedPlace(fields) {
  const place = await submitPlace(await signIn(), fields);
  await sendDecision('places', place);
  return place;
}

async function uploadFile(athlete, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'upload');
  return (await callApi(athlete, 'POST', '/media', form)).id;
}

beforeAll(async () => {
  await insertTestTowns(server);
  moderator = await signIn({ subject: 'moderator' });
});

describe('accounts', () => {
  it.each(['google', 'apple'])('signs in with %s', async provider => {
    expect(await signIn({ provider })).toMatchObject({
      token: STRING,
      user: { id: STRING, authId: STRING, displayName: 'Outside Athlete', createdAt: ISO_TIME },
    });
  });

  it('takes a whole User back, and ignores role, xp and isPro', async () => {
    const athlete = await signIn();
    const changes = { level: 'advanced', goals: ['skills'], locale: 'fr', theme: 'light' };
    const privileges = { role: 'moderator', xp: 999, isPro: true };
    await callApi(athlete, 'PATCH', '/me', { ...athlete.user, ...changes, ...privileges });
    expect(await callApi(athlete, 'GET', '/me')).toEqual({ ...athlete.user, ...changes });
  });

  it('refuses the token of a deleted account with {code, message}', async () => {
    const athlete = await signIn();
    await callApi(athlete, 'DELETE', '/me');
    expect(await sendRequest(athlete, 'GET', '/me')).toEqual({
      status: 401,
      body: { code: STRING, message: STRING },
    });
  });
});

describe('places', () => {
  it.each([{}, { id: null, address: null, country: null, mapLink: null }])(
    'fills in a new Place sent with %j',
    async fields => {
      const athlete = await signIn();
      expect(await submitPlace(athlete, fields)).toMatchObject({
        id: STRING,
        address: 'Paris, France',
        country: 'FR',
        amenities: AMENITIES,
        equipment: ['bars'],
        status: 'pending',
        createdBy: athlete.user.id,
      });
    },
  );

  it('lists the caller’s pending place in a viewport', async () => {
    const athlete = await signIn();
    const { id } = await submitPlace(athlete);
    const { places } = await callApi(athlete, 'GET', VIEWPORT_PATH);
    expect(places).toContainEqual(expect.objectContaining({ id, status: 'pending' }));
  });

  it('filters a viewport by comma lists, after an approval that keeps the equipment', async () => {
    const { id } = await createApprovedPlace({ equipment: ['dips', 'wallbars'] });
    const path = `${VIEWPORT_PATH}&equipment=dips,wallbars&amenities=lighting&type=park`;
    expect(await callApi(moderator, 'GET', path)).toMatchObject({ places: [{ id }], clusters: [] });
  });

  it('returns clusters as {lat, lon, count}', async () => {
    await createApprovedPlace({ lat: -30, lon: 140 });
    await createApprovedPlace({ lat: -30.01, lon: 140 });
    const { clusters } = await callApi(moderator, 'GET', '/places?bbox=110,-45,155,-10&zoom=4');
    expect(clusters).toEqual([{ lat: NUMBER, lon: NUMBER, count: 2 }]);
  });

  it('refuses minRating without Pro', async () => {
    const response = await sendRequest(moderator, 'GET', `${VIEWPORT_PATH}&minRating=4`);
    expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  });

  it('searches by name', async () => {
    const { id } = await createApprovedPlace({ name: 'Square Bélâbre' });
    const results = await callApi(moderator, 'GET', '/places/search?q=belabre');
    expect(results).toMatchObject({ places: [{ id }], towns: [] });
  });

  it('geocodes a position', async () => {
    const location = await callApi(moderator, 'GET', '/geo/reverse?lat=48.86&lon=2.35');
    expect(location).toMatchObject({ address: 'Paris, France', country: 'FR' });
  });

  it('shows an item after two present votes', async () => {
    const { id } = await createApprovedPlace();
    await callApi(await signIn(), 'PUT', `/places/${id}/votes/rings`, { present: true });
    await callApi(await signIn(), 'PUT', `/places/${id}/votes/rings`, { present: true });
    expect((await callApi(moderator, 'GET', `/places/${id}`)).equipment).toEqual(['bars', 'rings']);
  });

  it('counts a review that is sent twice once', async () => {
    const { id } = await createApprovedPlace();
    const review = { id: randomUUID(), stars: 4, text: 'Good', createdAt: new Date() };
    await callApi(moderator, 'PUT', `/places/${id}/review`, review);
    await callApi(moderator, 'PUT', `/places/${id}/review`, review);
    const place = await callApi(moderator, 'GET', `/places/${id}`);
    expect(place).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  it('pays a check-in that is sent twice once', async () => {
    const athlete = await signIn();
    const path = `/places/${(await createApprovedPlace()).id}/check-ins`;
    const checkIn = { id: randomUUID(), ...POSITION, at: new Date() };
    await callApi(athlete, 'POST', path, checkIn);
    await callApi(athlete, 'POST', path, checkIn);
    expect((await callApi(athlete, 'GET', '/me')).xp).toBe(5);
  });
});

describe.each([{}, { reason: null }, { reason: '' }])('a rejection with %j', fields => {
  const rejection = { decision: 'reject', ...fields };

  it('rejects a place', async () => {
    const place = await submitPlace(await signIn());
    await sendDecision('places', place, rejection);
    expect((await callApi(moderator, 'GET', `/places/${place.id}`)).status).toBe('rejected');
  });

  it('dismisses a report', async () => {
    const path = `/places/${(await createApprovedPlace()).id}`;
    const report = await callApi(await signIn(), 'POST', `${path}/reports`, { kind: 'broken' });
    await sendDecision('reports', report, rejection);
    expect((await callApi(moderator, 'GET', path)).openReports).toEqual([]);
  });

  it('removes a photo', async () => {
    const athlete = await signIn();
    const path = `/places/${(await createApprovedPlace()).id}`;
    const mediaIds = [await uploadFile(athlete, await createJpeg())];
    await callApi(athlete, 'POST', `${path}/photos`, { mediaIds });
    await sendDecision('photos', (await callApi(athlete, 'GET', path)).photos[0], rejection);
    expect((await callApi(athlete, 'GET', path)).photos).toEqual([]);
  });
});

describe('workouts', () => {
  const SET = { exerciseId: 'dip', reps: 8, restSec: 90 };
  const SESSION = {
    startedAt: '2026-05-04T18:00:00+02:00',
    endedAt: '2026-05-04T18:45:00+02:00',
    state: 'finished',
    sets: [SET],
  };

  async function saveSession(athlete, fields) {
    const session = { id: randomUUID(), userId: athlete.user.id, ...SESSION, ...fields };
    return callApi(athlete, 'PUT', `/sessions/${session.id}`, session);
  }

  it.each(['/exercises', '/skills'])('gives each item of %s a unit', async path => {
    const { items } = await callApi(moderator, 'GET', path);
    expect(new Set(items.map(item => item.unit))).toEqual(new Set(['reps', 'seconds']));
  });

  it.each([
    ['only its required fields', {}],
    ['another athlete’s userId', { userId: randomUUID() }],
    ['null optional fields', { planId: null, sets: [{ ...SET, loadKg: null, holdSec: null }] }],
    ['null added fields', { utcOffsetMin: null, updatedAt: null }],
    ['a null endedAt', { endedAt: null }],
  ])('saves a Session with %s for the caller', async (_description, fields) => {
    const athlete = await signIn();
    const { id } = await saveSession(athlete, fields);
    expect(await callApi(athlete, 'GET', '/sessions')).toMatchObject({
      items: [{ id, userId: athlete.user.id, startedAt: ISO_TIME, state: 'finished', sets: [SET] }],
      nextCursor: null,
    });
  });

  it.each(['friends', 'community'])('shows a followed athlete in the %s feed', async scope => {
    const [author, follower] = [await signIn(), await signIn()];
    await callApi(follower, 'PUT', `/users/${author.user.id}/follow`);
    const { id: refId } = await saveSession(author, { startedAt: new Date(), endedAt: new Date() });
    expect((await callApi(follower, 'GET', `/feed?scope=${scope}`)).items).toContainEqual(
      expect.objectContaining({ userId: author.user.id, kind: 'session', refId }),
    );
  });

  it('empties the friends feed after an unfollow', async () => {
    const [author, follower] = [await signIn(), await signIn()];
    await callApi(follower, 'PUT', `/users/${author.user.id}/follow`);
    await saveSession(author);
    await callApi(follower, 'DELETE', `/users/${author.user.id}/follow`);
    expect((await callApi(follower, 'GET', '/feed?scope=friends')).items).toEqual([]);
  });
});

describe.skipIf(SHOULD_SKIP_VIDEO_TESTS)('records', () => {
  let video;

  beforeAll(async () => {
    video = await createVideo({ durationSec: 13 });
  });

  async function submitRecord(fields = {}) {
    const athlete = await signIn();
    const record = { skillId: 'front-lever', value: 12, mediaId: await uploadFile(athlete, video) };
    return callApi(athlete, 'POST', '/records', { ...record, ...fields });
  }

  it('gives a new Record a videoUrl that answers once the transcode ends', async () => {
    const { videoUrl } = await submitRecord();
    const statusBeforeTranscode = (await fetch(videoUrl)).status;
    await server.runJobs();
    expect([statusBeforeTranscode, (await fetch(videoUrl)).status]).toEqual([404, 200]);
  });

  it('ranks an approved record with no, an empty or its own placeId', async () => {
    const place = await createApprovedPlace();
    const record = await submitRecord({ placeId: place.id });
    await sendDecision('records', record);
    for (const query of ['', '?placeId=', `?placeId=${place.id}`]) {
      const { items } = await callApi(moderator, 'GET', `/skills/front-lever/leaderboard${query}`);
      expect(items).toMatchObject([{ rank: 1, userId: record.userId, value: 12, tier: 'Silver' }]);
    }
  });

  it('rejects a record without a reason', async () => {
    const { id } = await submitRecord({ placeId: null });
    await sendDecision('records', { id }, { decision: 'reject' });
    const record = await callApi(moderator, 'GET', `/records/${id}`);
    expect(record).toMatchObject({ status: 'rejected', rejectReason: null, createdAt: ISO_TIME });
  });
});

describe('events', () => {
  async function createFullEvent(organizer, attendee) {
    const { id: placeId } = await createApprovedPlace();
    const event = { placeId, title: 'Meetup', startsAt: '2099-04-03T08:00:00Z', capacity: 2 };
    const { id } = await callApi(organizer, 'POST', '/events', event);
    await callApi(attendee, 'POST', `/events/${id}/join`);
    return id;
  }

  it('lists the organizer as the first attendee', async () => {
    const [organizer, attendee] = [await signIn(), await signIn()];
    const id = await createFullEvent(organizer, attendee);
    expect(await callApi(attendee, 'GET', `/events/${id}`)).toMatchObject({
      organizerId: organizer.user.id,
      startsAt: '2099-04-03T08:00:00.000Z',
      attendeeIds: [organizer.user.id, attendee.user.id],
    });
  });

  it('refuses a join beyond the capacity', async () => {
    const id = await createFullEvent(await signIn(), await signIn());
    const response = await sendRequest(await signIn(), 'POST', `/events/${id}/join`);
    expect(response).toEqual({ status: 409, body: { code: 'event_full', message: STRING } });
  });
});
