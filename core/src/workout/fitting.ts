import type { Exercise, PlanItem } from '../api/training';
import { CATALOG_EXERCISES } from '../catalog/exercises';
import type { Movement } from '../catalog/movement';
import type { Category } from '../categories';
import type { Equipment } from '../equipment';
import { getSetValue } from '../history/totals';
import { clampNumber, getMeasureUnit, MAX_VALUES, SECONDS_PER_REP, toMeasure } from './setValues';

/** The movement that trains most of the same muscles. */
const RELATED_MOVEMENTS: Record<Movement, Movement> = {
  verticalPull: 'horizontalPull',
  horizontalPull: 'verticalPull',
  muscleUp: 'verticalPull',
  horizontalPush: 'dip',
  dip: 'horizontalPush',
  overheadPush: 'dip',
  squat: 'posteriorChain',
  posteriorChain: 'squat',
  trunk: 'compression',
  compression: 'trunk',
  hang: 'verticalPull',
  lever: 'horizontalPull',
  planche: 'horizontalPush',
  handstand: 'overheadPush',
  flag: 'trunk',
  barTrick: 'trunk',
  conditioning: 'squat',
};

/** Assumed for an athlete's own exercise that names no movement. */
const CATEGORY_MOVEMENTS: Record<Category, Movement> = {
  Strength: 'horizontalPush',
  Endurance: 'conditioning',
  Static: 'trunk',
  Freestyle: 'barTrick',
  Balance: 'handstand',
};

// Distances are in difficulty levels. A harder exercise may be out of reach, so it counts double.
const HARDER_LEVEL_DISTANCE = 2;
const OTHER_UNIT_DISTANCE = 2.5;
const OTHER_CATEGORY_DISTANCE = 1.5;
const NO_EQUIPMENT_DISTANCE = 2.5;

/** An automatic swap is never harder than the original by more than this many levels. */
export const MAX_DIFFICULTY_INCREASE = 1;

const VALUE_FACTOR_PER_LEVEL = 1.2;

export function listMissingEquipment(
  exercise: Exercise,
  available: readonly Equipment[],
): Equipment[] {
  return exercise.equipment.filter(item => !available.includes(item));
}

export function canPerformExercise(exercise: Exercise, available: readonly Equipment[]): boolean {
  return listMissingEquipment(exercise, available).length === 0;
}

function getDistance(original: Exercise, candidate: Exercise): number {
  const levelGap = candidate.difficulty - original.difficulty;
  const dropsEquipment = original.equipment.length > 0 && candidate.equipment.length === 0;
  return (
    (levelGap > 0 ? levelGap * HARDER_LEVEL_DISTANCE : -levelGap) +
    (candidate.unit === original.unit ? 0 : OTHER_UNIT_DISTANCE) +
    (candidate.category === original.category ? 0 : OTHER_CATEGORY_DISTANCE) +
    (dropsEquipment ? NO_EQUIPMENT_DISTANCE : 0)
  );
}

/** Returns the `candidates` with the movement of `original`, then those of the related one, nearest first. */
export function rankAlternatives(original: Exercise, candidates: readonly Exercise[]): Exercise[] {
  const ownMovement = original.movement ?? CATEGORY_MOVEMENTS[original.category];
  return [ownMovement, RELATED_MOVEMENTS[ownMovement]].flatMap(movement =>
    candidates
      .filter(candidate => candidate.movement === movement && candidate.id !== original.id)
      .sort((a, b) => getDistance(original, a) - getDistance(original, b)),
  );
}

/** Moves `item` to `replacement`, converting its unit and asking for more of an easier exercise. */
export function swapPlanItem(item: PlanItem, original: Exercise, replacement: Exercise): PlanItem {
  const durationSec = getSetValue(item) * (getMeasureUnit(item) === 'reps' ? SECONDS_PER_REP : 1);
  const scaledSec =
    durationSec * VALUE_FACTOR_PER_LEVEL ** (original.difficulty - replacement.difficulty);
  const value = Math.round(replacement.unit === 'reps' ? scaledSec / SECONDS_PER_REP : scaledSec);
  return {
    exerciseId: replacement.id,
    sets: item.sets,
    restSec: item.restSec,
    isLinkedToNext: item.isLinkedToNext,
    ...toMeasure(replacement.unit, clampNumber(value, 1, MAX_VALUES[replacement.unit])),
  };
}

/**
 * Returns `day` with each exercise that `available` does not allow replaced by its nearest catalog
 * alternative, preferring one that the day does not have yet. Other items keep their identity.
 */
export function fitPlanDay(
  day: readonly PlanItem[],
  available: readonly Equipment[],
  getExercise: (id: string) => Exercise | undefined,
): PlanItem[] {
  const possibleExercises = CATALOG_EXERCISES.filter(exercise =>
    canPerformExercise(exercise, available),
  );
  const usedExerciseIds = new Set(day.map(item => item.exerciseId));

  return day.map(item => {
    const original = getExercise(item.exerciseId);
    if (!original || canPerformExercise(original, available)) return item;

    const alternatives = rankAlternatives(original, possibleExercises).filter(
      ({ difficulty }) => difficulty <= original.difficulty + MAX_DIFFICULTY_INCREASE,
    );
    const replacement = alternatives.find(({ id }) => !usedExerciseIds.has(id)) ?? alternatives[0];
    if (!replacement) return item;
    usedExerciseIds.add(replacement.id);
    return swapPlanItem(item, original, replacement);
  });
}
