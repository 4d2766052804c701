import { randomUUID } from 'node:crypto';
import { checkInRoutes } from '@traction/core/api/checkIns';
import { correctionRoutes } from '@traction/core/api/corrections';
import { photoRoutes } from '@traction/core/api/photos';
import { placeModerationRoutes } from '@traction/core/api/placeModeration';
import { placeRoutes } from '@traction/core/api/places';
import { reviewRoutes } from '@traction/core/api/reviews';
import { userRoutes } from '@traction/core/api/users';
import type { DevClient } from '../../dev/server/apiClient';
import { createJpeg } from './photos';
import { PARIS } from './testServer';

export function getTimeFromNow(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export async function getXp(athlete: DevClient) {
  return (await athlete.call(userRoutes.getMe)).xp;
}

export function getPlace(client: DevClient, { id }) {
  return client.call(placeRoutes.getPlace, { params: { id } });
}

export function submitPlace(athlete: DevClient, fields = {}) {
  return athlete.call(placeRoutes.createPlace, {
    body: { type: 'park', name: 'New Park', ...PARIS, ...fields },
  });
}

export function sendVote(athlete: DevClient, { id }, equipment, present = true) {
  return athlete.send(placeRoutes.saveVote, { params: { id, equipment }, body: { present } });
}

export function sendReview(athlete: DevClient, { id }, fields = {}) {
  const body = { id: randomUUID(), stars: 4, text: '', createdAt: getTimeFromNow(0), ...fields };
  return athlete.send(reviewRoutes.saveReview, { params: { id }, body });
}

export function sendCheckIn(athlete: DevClient, { id, lat, lon }, fields = {}) {
  const body = { id: randomUUID(), lat, lon, at: getTimeFromNow(0), ...fields };
  return athlete.send(checkInRoutes.createCheckIn, { params: { id }, body });
}

/** Returns the pending photo as its owner sees it. */
export async function submitPhoto(athlete: DevClient, { id }) {
  const mediaIds = [await athlete.upload(await createJpeg())];
  await athlete.call(photoRoutes.addPhotos, { params: { id }, body: { mediaIds } });
  return (await getPlace(athlete, { id })).photos[0];
}

/** Approves unless `fields.decision` says otherwise. */
export function sendDecision(moderator: DevClient, route, { id }, fields = {}) {
  return moderator.send(route, { params: { id }, body: { decision: 'approve', ...fields } });
}

export async function applyCorrection(athlete: DevClient, moderator: DevClient, { id }, body) {
  const correction = await athlete.call(correctionRoutes.createCorrection, {
    params: { id },
    body,
  });
  await moderator.call(placeModerationRoutes.decideCorrection, {
    params: correction,
    body: { decision: 'approve' },
  });
}
