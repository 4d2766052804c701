import type { CustomExercise, CustomPlan, Exercise, Plan } from '../api/training';
import type { Locale } from '../locale';

const CUSTOM_EXERCISE_DIFFICULTY = 4;

function repeatForLocales<Value>(value: Value): Record<Locale, Value> {
  return { en: value, fr: value };
}

/** Gives an athlete's own exercise the shape of a catalog exercise. Each line of `notes` is a cue. */
export function toExercise(custom: CustomExercise, ownerId: string | null): Exercise {
  const { id, category, unit, equipment, movement, isArchived } = custom;
  const cues = custom.notes
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  return {
    id,
    ownerId,
    category,
    unit,
    equipment,
    movement,
    isArchived,
    name: repeatForLocales(custom.name),
    cues: repeatForLocales(cues),
    difficulty: CUSTOM_EXERCISE_DIFFICULTY,
  };
}

/** Gives an athlete's own plan the shape of a catalog plan. */
export function toPlan(custom: CustomPlan, ownerId: string | null): Plan {
  const { id, level, daysPerWeek, days } = custom;
  const dayNames = days.map((_, index) => {
    const name = custom.dayNames[index];
    return name ? repeatForLocales(name) : { en: `Day ${index + 1}`, fr: `Jour ${index + 1}` };
  });
  return {
    id,
    ownerId,
    level,
    daysPerWeek,
    days,
    dayNames,
    name: repeatForLocales(custom.name),
    description: repeatForLocales(''),
    goals: [],
  };
}
