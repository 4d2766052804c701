import { z } from 'zod';
import type { WorkoutSet } from '../api/sessions';
import { MEASURE_UNITS } from '../categories';
import { EQUIPMENT } from '../equipment';
import { setValuesSchema, toWorkoutSet } from './setValues';

const loggedSetSchema = setValuesSchema.extend({ id: z.string(), loggedAtMs: z.number() });
export type LoggedSet = z.output<typeof loggedSetSchema>;

/** One exercise of a live workout. */
const entrySchema = z.object({
  id: z.string(),
  exerciseId: z.string(),
  unit: z.enum(MEASURE_UNITS),
  /** `isRaised` is true when progression has put `value` above the plan's. */
  target: z.object({ sets: z.int(), value: z.number(), isRaised: z.boolean() }).nullable(),
  /** The values that the next set is logged with. */
  draft: setValuesSchema,
  /** Forms a superset with the next entry. */
  isLinkedToNext: z.boolean(),
  sets: z.array(loggedSetSchema),
});
export type WorkoutEntry = z.output<typeof entrySchema>;

// Timers store wall-clock times and never count ticks, so they stay right after a suspension or kill.
const restTimerSchema = z.object({
  kind: z.literal('rest'),
  startsAtMs: z.number(),
  endsAtMs: z.number(),
});
export type RestTimer = z.output<typeof restTimerSchema>;

const holdTimerSchema = z.object({
  kind: z.literal('hold'),
  entryId: z.string(),
  /** The end of the lead-in. */
  startsAtMs: z.number(),
  targetSec: z.number(),
});
export type HoldTimer = z.output<typeof holdTimerSchema>;

const circuitTimerSchema = z.object({
  kind: z.literal('circuit'),
  /** A round is one interval for each of these entries. */
  entryIds: z.array(z.string()),
  roundCount: z.int(),
  workSec: z.int(),
  restSec: z.int(),
  /** The end of the lead-in. Resuming moves it by the length of the pause. */
  startsAtMs: z.number(),
  pausedAtMs: z.number().nullable(),
  loggedIntervalCount: z.int(),
});
export type CircuitTimer = z.output<typeof circuitTimerSchema>;

export type WorkoutTimer = RestTimer | HoldTimer | CircuitTimer;

export const liveWorkoutSchema = z.object({
  /** Becomes the id of the session. */
  id: z.string(),
  title: z.string().optional(),
  planId: z.string().optional(),
  planDayIndex: z.int().optional(),
  placeId: z.string().optional(),
  /** The equipment of the place, when the workout was fitted to one. */
  equipment: z.array(z.enum(EQUIPMENT)).optional(),
  startedAtMs: z.number(),
  utcOffsetMin: z.int(),
  entries: z.array(entrySchema),
  openEntryId: z.string().nullable(),
  timer: z
    .discriminatedUnion('kind', [restTimerSchema, holdTimerSchema, circuitTimerSchema])
    .nullable(),
});
export type LiveWorkout = z.output<typeof liveWorkoutSchema>;

export function findEntry(workout: LiveWorkout, entryId: string | null): WorkoutEntry | undefined {
  return workout.entries.find(entry => entry.id === entryId);
}

export function updateEntry(
  workout: LiveWorkout,
  entryId: string,
  getChanges: (entry: WorkoutEntry) => Partial<WorkoutEntry>,
): LiveWorkout {
  const entries = workout.entries.map(entry =>
    entry.id === entryId ? { ...entry, ...getChanges(entry) } : entry,
  );
  return { ...workout, entries };
}

/** An entry without a target is never complete. */
export function isEntryComplete({ target, sets }: WorkoutEntry): boolean {
  return target !== null && sets.length >= target.sets;
}

export function countSets(workout: LiveWorkout): number {
  return workout.entries.reduce((setCount, entry) => setCount + entry.sets.length, 0);
}

export function listWorkoutSets(workout: LiveWorkout): WorkoutSet[] {
  return workout.entries.flatMap(entry => entry.sets.map(set => toWorkoutSet(entry, set)));
}
