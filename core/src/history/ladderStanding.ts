import type { PlanItem } from '../api/training';
import { findCatalogExercise } from '../catalog/exercises';
import type { Ladder, LadderStep } from '../catalog/ladders';
import type { HistoryDigest } from './digest';
import { createExerciseDigest, REQUIRED_WORKOUT_COUNT } from './exerciseDigest';

const STEP_REST_SEC = 120;

export interface StepProgress extends LadderStep {
  /** Workouts that met the target without assistance, up to REQUIRED_WORKOUT_COUNT. */
  metCount: number;
  /** Progress to completing the step, from 0 to 1. */
  fraction: number;
  /** Empty when the exercise has never been logged. */
  lastStartedAt: string;
}

export interface LadderStanding {
  ladder: Ladder;
  steps: StepProgress[];
  /** The step after the hardest completed one. It equals `steps.length` at the top. */
  currentIndex: number;
}

export interface StepSuggestion {
  standing: LadderStanding;
  step: StepProgress;
  /** True when the previous step is complete and this one has never been logged. */
  isUnlocked: boolean;
}

export function toPlanItem({ exerciseId, target: { sets, value } }: LadderStep): PlanItem {
  const isHold = findCatalogExercise(exerciseId)?.unit === 'seconds';
  return {
    exerciseId,
    sets,
    restSec: STEP_REST_SEC,
    ...(isHold ? { holdSec: value } : { reps: value }),
  };
}

function computeStepProgress(
  step: LadderStep,
  exercises: HistoryDigest['exercises'],
): StepProgress {
  const { sets, value: targetValue } = step.target;
  const { sustainedValues, lastStartedAt } =
    exercises[step.exerciseId] ?? createExerciseDigest(step.exerciseId);
  const creditedTotal = sustainedValues
    .slice(0, sets)
    .flat()
    .reduce((total, value) => total + Math.min(value, targetValue), 0);
  return {
    ...step,
    lastStartedAt,
    metCount: (sustainedValues[sets - 1] ?? []).filter(value => value >= targetValue).length,
    fraction: creditedTotal / (REQUIRED_WORKOUT_COUNT * sets * targetValue),
  };
}

export function computeLadderStanding(
  ladder: Ladder,
  exercises: HistoryDigest['exercises'],
): LadderStanding {
  const steps = ladder.steps.map(step => computeStepProgress(step, exercises));
  const currentIndex = steps.map(step => step.metCount).lastIndexOf(REQUIRED_WORKOUT_COUNT) + 1;
  return { ladder, steps, currentIndex };
}

export function isLadderStarted({ steps }: LadderStanding): boolean {
  return steps.some(step => step.lastStartedAt !== '');
}

/** The last time that the suggested step, or the one that unlocked it, was trained. */
function getLastActivityMs({ standing, step, isUnlocked }: StepSuggestion): number {
  const trainedStep = isUnlocked ? standing.steps[standing.currentIndex - 1] : step;
  return Date.parse(trainedStep?.lastStartedAt ?? '');
}

/** Chooses the most recently trained ladder; then an unlocked step; then the nearest target. */
export function selectStepSuggestion(standings: LadderStanding[]): StepSuggestion | undefined {
  const suggestions = standings.flatMap(standing => {
    const step = standing.steps[standing.currentIndex];
    if (!step) return [];
    const isLogged = step.lastStartedAt !== '';
    return isLogged || standing.currentIndex > 0 ? [{ standing, step, isUnlocked: !isLogged }] : [];
  });
  return suggestions.sort(
    (a, b) =>
      getLastActivityMs(b) - getLastActivityMs(a) ||
      Number(b.isUnlocked) - Number(a.isUnlocked) ||
      b.step.fraction - a.step.fraction,
  )[0];
}
