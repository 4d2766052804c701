import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planItemSchema } from '../../api/training';
import { CATALOG_EXERCISES, findCatalogExercise } from '../../catalog/exercises';
import { MOVEMENTS } from '../../catalog/movement';
import { CATALOG_PLANS } from '../../catalog/plans';
import { CATEGORIES } from '../../categories';
import { decodeEquipmentMask, EQUIPMENT } from '../../equipment';
import { canPerformExercise, fitPlanDay, MAX_DIFFICULTY_INCREASE } from '../fitting';
import { createPlanItem } from '../planDays';

const EQUIPMENT_SETS = Array.from({ length: 2 ** EQUIPMENT.length }, (_, mask) =>
  decodeEquipmentMask(mask),
);
const PLAN_DAYS = CATALOG_PLANS.flatMap(plan => plan.days);

function fitToEveryEquipmentSet(days) {
  return days.flatMap(day =>
    EQUIPMENT_SETS.flatMap(equipment =>
      fitPlanDay(day, equipment, findCatalogExercise).map((item, index) => ({
        item,
        equipment,
        original: findCatalogExercise(day[index].exerciseId),
        fitted: findCatalogExercise(item.exerciseId),
      })),
    ),
  );
}

function fitExercise(exerciseId, equipment) {
  return fitPlanDay(
    [createPlanItem(findCatalogExercise(exerciseId))],
    equipment,
    findCatalogExercise,
  )[0];
}

describe.each([
  ['every plan day', PLAN_DAYS],
  ['every catalog exercise', CATALOG_EXERCISES.map(exercise => [createPlanItem(exercise)])],
])('%s, fitted to all 64 equipment sets', (_, days) => {
  const results = fitToEveryEquipmentSet(days);

  it('can be done with that equipment', () => {
    expect(
      results.find(({ fitted, equipment }) => !canPerformExercise(fitted, equipment)),
    ).toBeUndefined();
  });

  it('keeps every exercise that was already possible', () => {
    expect(
      results.find(
        ({ original, fitted, equipment }) =>
          canPerformExercise(original, equipment) && fitted !== original,
      ),
    ).toBeUndefined();
  });

  it('never becomes much harder', () => {
    expect(
      results.find(
        ({ original, fitted }) => fitted.difficulty > original.difficulty + MAX_DIFFICULTY_INCREASE,
      ),
    ).toBeUndefined();
  });

  it('has valid targets', () => {
    expect(results.find(({ item }) => !planItemSchema.safeParse(item).success)).toBeUndefined();
  });
});

describe('fitPlanDay', () => {
  it.each([
    ['ring-dip', ['bars'], 'straight-bar-dip'],
    ['ring-row', ['bars'], 'row'],
    ['ring-push-up', ['bars'], 'diamond-push-up'],
    ['pull-up', ['rings'], 'ring-pull-up'],
    ['l-sit', ['dips'], 'parallel-bar-l-sit'],
    ['muscle-up', ['wallbars'], 'wall-bar-pull-up'],
  ])('replaces %s, given %j, with %s', (exerciseId, equipment, expectedId) => {
    expect(fitExercise(exerciseId, equipment).exerciseId).toBe(expectedId);
  });

  it('asks for more reps of an easier exercise', () => {
    const day = [{ exerciseId: 'ring-dip', sets: 3, reps: 10, restSec: 90 }];
    expect(fitPlanDay(day, ['bars'], findCatalogExercise)[0].reps).toBe(12);
  });

  it('prefers an exercise that the day does not already have', () => {
    const day = ['ring-row', 'row'].map(id => createPlanItem(findCatalogExercise(id)));
    expect(fitPlanDay(day, ['bars'], findCatalogExercise)[0].exerciseId).not.toBe('row');
  });

  it('finds a possible replacement for any own exercise', () => {
    const fields = fc.record({
      movement: fc.constantFrom(null, ...MOVEMENTS),
      category: fc.constantFrom(...CATEGORIES),
      equipment: fc.constantFrom(...EQUIPMENT_SETS),
    });
    fc.assert(
      fc.property(fields, fc.constantFrom(...EQUIPMENT_SETS), (ownFields, equipment) => {
        const ownExercise = { ...findCatalogExercise('dip'), ...ownFields, id: 'own' };
        const getExercise = id => findCatalogExercise(id) ?? ownExercise;
        const [item] = fitPlanDay([createPlanItem(ownExercise)], equipment, getExercise);
        expect(canPerformExercise(getExercise(item.exerciseId), equipment)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});
