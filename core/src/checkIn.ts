import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import { computeDistanceMeters, type Coordinates } from './geo';

export const CHECK_IN_RADIUS_METERS = 200;
export const CHECK_IN_INTERVAL_MS = 12 * HOUR_MS;
export const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
export const MAX_FIX_ERROR_METERS = 100;

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_REPLAY_AGE_MS = 30 * DAY_MS;
// Absorbs floating-point error, so that exactly 200 m is allowed.
const DISTANCE_TOLERANCE_METERS = 0.001;

export function isWithinCheckInRadius(position: Coordinates, place: Coordinates): boolean {
  return (
    computeDistanceMeters(position, place) <= CHECK_IN_RADIUS_METERS + DISTANCE_TOLERANCE_METERS
  );
}

export function isCheckInTimeValid(at: string, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(at);
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_REPLAY_AGE_MS;
}

export function isFixReliable(
  fix: { accuracyMeters: number; timestampMs: number },
  nowMs: number,
): boolean {
  return fix.accuracyMeters <= MAX_FIX_ERROR_METERS && nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}
