import { z } from 'zod';
import { CHECK_IN_INTERVAL_MS, CHECK_IN_RADIUS_METERS } from '../checkIn';
import { HOUR_MS } from '../duration';
import { defineRefusal } from '../refusal';
import {
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timeInputSchema,
  timeSchema,
} from './fields';
import { defineRoute } from './route';

export const checkInInputSchema = z.object({
  id: idSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  at: timeInputSchema,
});
export type CheckInInput = z.output<typeof checkInInputSchema>;

export const checkInSchema = z.object({
  id: idSchema,
  userId: idSchema,
  placeId: idSchema,
  at: timeSchema,
  xpAwarded: z.int(),
});
export type CheckIn = z.output<typeof checkInSchema>;

export const checkInRoutes = {
  createCheckIn: defineRoute({
    method: 'POST',
    path: '/places/:id/check-ins',
    summary: 'Check in. The position is verified and not stored',
    access: 'athlete',
    params: idParamsSchema,
    body: checkInInputSchema,
    response: checkInSchema,
  }),
};

export const checkInRefusals = {
  tooFar: defineRefusal(422, 'check_in_too_far', {
    en: `You are too far away. Get within ${CHECK_IN_RADIUS_METERS}\u00a0m to check in.`,
    fr: `Tu es trop loin. Approche-toi à moins de ${CHECK_IN_RADIUS_METERS}\u00a0m pour faire un check-in.`,
  }),
  tooSoon: defineRefusal(409, 'check_in_too_soon', {
    en: `You can check in here once every ${CHECK_IN_INTERVAL_MS / HOUR_MS} hours.`,
    fr: `Tu peux faire un check-in ici toutes les ${CHECK_IN_INTERVAL_MS / HOUR_MS} heures.`,
  }),
  invalidTime: defineRefusal(422, 'check_in_time_invalid', {
    en: 'This check-in is too old, or your phone’s clock is wrong.',
    fr: 'Ce check-in est trop ancien, ou ton téléphone n’est pas à l’heure.',
  }),
};
