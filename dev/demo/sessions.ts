import { randomUUID } from 'node:crypto';
import { sessionRoutes, type WorkoutSet } from '@traction/core/api/sessions';
import type { Plan, PlanItem } from '@traction/core/api/training';
import { CATALOG_PLANS, selectStarterPlan } from '@traction/core/catalog/plans';
import { SECOND_MS } from '@traction/core/duration';
import { getUtcOffsetMin } from '@traction/core/history/calendar';
import { set as setTime, subDays, subHours } from 'date-fns';
import type { DevAthlete } from '../server/apiClient';
import type { DemoWorld } from './demoWorld';

const HISTORY_DAY_COUNT = 16 * 7;
const TRAINING_WEEKDAYS = [1, 3, 6];
const SKIPPED_WORKOUT_INDEXES = [2, 5, 7, 11, 19, 20, 21];
const SECONDS_PER_SET = 45;

/** The sets of `item`, from below its target at `progress` 0 to above it at 1. Later sets drop. */
function buildSets(item: PlanItem, progress: number): WorkoutSet[] {
  const { exerciseId, restSec, reps, holdSec } = item;
  const loadKg = exerciseId === 'dip' ? Math.floor(progress * 4.5) * 2.5 : 0;
  return Array.from({ length: item.sets }, (_, setIndex) => {
    const factor = 0.85 + 0.6 * progress - 0.07 * setIndex;
    return {
      exerciseId,
      restSec,
      reps: reps && Math.ceil(reps * factor),
      holdSec: holdSec && Math.ceil(holdSec * factor),
      loadKg: loadKg || undefined,
    };
  });
}

/** Saves one workout of `plan` at each of `startDates`, oldest first. */
async function savePlanSessions(
  athlete: DevAthlete,
  plan: Plan,
  startDates: Date[],
  placeId: string,
): Promise<void> {
  for (const [index, startDate] of startDates.entries()) {
    const planDayIndex = index % plan.days.length;
    const dailyVariation = 0.1 * Math.sin(index * 2.4);
    const progress = Math.max(0, index / startDates.length + dailyVariation);
    const sets = (plan.days[planDayIndex] ?? []).flatMap(item => buildSets(item, progress));
    const activeSec = sets.reduce((total, set) => total + set.restSec + SECONDS_PER_SET, 0);
    const durationMs = Math.round(activeSec * (1 + dailyVariation)) * SECOND_MS;
    await athlete.call(sessionRoutes.saveSession, {
      params: { id: randomUUID() },
      body: {
        planId: plan.id,
        planDayIndex,
        placeId,
        sets,
        startedAt: startDate.toISOString(),
        endedAt: new Date(startDate.getTime() + durationMs).toISOString(),
        utcOffsetMin: getUtcOffsetMin(startDate),
      },
    });
  }
}

function listTrainingDates(now: Date): Date[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    subDays(now, HISTORY_DAY_COUNT - index),
  )
    .filter(date => TRAINING_WEEKDAYS.includes(date.getDay()))
    .map((date, index) =>
      setTime(date, { hours: date.getDay() === 6 ? 10 : 18, minutes: (index * 17) % 45 }),
    )
    .filter((_, index) => !SKIPPED_WORKOUT_INDEXES.includes(index));
}

/** Sixteen weeks of workouts for the demo athlete, and two recent ones for each other athlete. */
export async function seedSessions({ athlete, otherAthletes, homePark }: DemoWorld): Promise<void> {
  const now = new Date();
  const starterPlan = selectStarterPlan(athlete.user.level, athlete.user.goals);
  await Promise.all([
    savePlanSessions(athlete, starterPlan, listTrainingDates(now), homePark.id),
    ...otherAthletes.map((otherAthlete, index) => {
      const startDates = [subHours(now, 75 + index * 9), subHours(now, 2 + index * 7)];
      const plan = CATALOG_PLANS.at(-1 - index) ?? starterPlan;
      return savePlanSessions(otherAthlete, plan, startDates, homePark.id);
    }),
  ]);
}
