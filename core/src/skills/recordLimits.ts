import type { MeasureUnit } from '../categories';

export const MAX_PENDING_RECORDS = 3;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_RECORD_REPS = 200;

// An encoder can end a clip a few frames before its nominal duration.
const DURATION_TOLERANCE_SEC = 0.1;

/** Rounds to the second, because a camera set to stop at 60 s records a few more frames. */
export function isVideoTooLong(durationSec: number): boolean {
  return Math.round(durationSec) > MAX_VIDEO_DURATION_SEC;
}

/** The highest value that a video can prove. `videoDurationSec` is null when it is unknown. */
export function getMaxRecordValue(unit: MeasureUnit, videoDurationSec: number | null): number {
  if (unit === 'reps') return MAX_RECORD_REPS;
  return Math.floor((videoDurationSec ?? MAX_VIDEO_DURATION_SEC) + DURATION_TOLERANCE_SEC);
}
