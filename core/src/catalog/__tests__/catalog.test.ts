import { describe, expect, it } from 'vitest';
import { planInputSchema } from '../../api/training';
import { LOCALES } from '../../locale';
import { GOALS, LEVELS } from '../../profile';
import { getMeasureUnit } from '../../workout/setValues';
import { toPlanInput } from '../custom';
import { CATALOG_EXERCISES, findCatalogExercise } from '../exercises';
import { LADDERS } from '../ladders';
import { CATALOG_PLANS, selectStarterPlan } from '../plans';
import { searchExercises } from '../search';

describe('CATALOG_EXERCISES', () => {
  it('has at least 100 exercises', () => {
    expect(CATALOG_EXERCISES.length).toBeGreaterThanOrEqual(100);
  });

  it('has unique ids', () => {
    expect(new Set(CATALOG_EXERCISES.map(({ id }) => id)).size).toBe(CATALOG_EXERCISES.length);
  });

  it.each(LOCALES)('has unique names in %s', locale => {
    expect(new Set(CATALOG_EXERCISES.map(({ name }) => name[locale])).size).toBe(
      CATALOG_EXERCISES.length,
    );
  });

  it.each(LOCALES)('gives each exercise two or three cues in %s', locale => {
    expect(CATALOG_EXERCISES.filter(({ cues }) => ![2, 3].includes(cues[locale].length))).toEqual(
      [],
    );
  });
});

describe('LADDERS', () => {
  it.each(LADDERS)('$id never gets easier', ({ steps }) => {
    const difficulties = steps.map(step => findCatalogExercise(step.exerciseId).difficulty);
    expect(difficulties).toEqual([...difficulties].sort((a, b) => a - b));
  });
});

describe('CATALOG_PLANS', () => {
  it.each(CATALOG_PLANS)('$id measures each exercise in its own unit', ({ days }) => {
    expect(
      days
        .flat()
        .filter(item => findCatalogExercise(item.exerciseId).unit !== getMeasureUnit(item)),
    ).toEqual([]);
  });

  it.each(CATALOG_PLANS)('$id can be copied as an own plan', plan => {
    expect(planInputSchema.safeParse(toPlanInput(plan, 'fr')).error).toBeUndefined();
  });
});

describe('selectStarterPlan', () => {
  it.each(LEVELS.flatMap(level => GOALS.map(goal => ({ level, goal }))))(
    'serves $goal at level $level',
    ({ level, goal }) => {
      expect(selectStarterPlan(level, [goal])).toMatchObject({
        level,
        goals: expect.arrayContaining([goal]),
      });
    },
  );

  it('returns the strength plan when no goal is set', () => {
    expect(selectStarterPlan('beginner', []).id).toBe('first-pull-up');
  });
});

describe('searchExercises', () => {
  it.each([
    ['weighted dips', 'en', 'dip'],
    ['tractions lestées', 'fr', 'pull-up'],
    ['pullups', 'en', 'pull-up'],
    ['pompe inclinee', 'fr', 'incline-push-up'],
    ['human flag', 'fr', 'human-flag'],
    ['press', 'en', 'press-to-handstand'],
  ])('ranks the expected exercise first for "%s" in %s', (query, locale, expectedId) => {
    expect(searchExercises(CATALOG_EXERCISES, query, locale)[0].id).toBe(expectedId);
  });

  it('returns nothing for an unknown word', () => {
    expect(searchExercises(CATALOG_EXERCISES, 'zumba', 'en')).toEqual([]);
  });
});
