import type {
  CustomExercise,
  CustomPlan,
  Exercise,
  ExerciseInput,
  Plan,
  PlanInput,
} from '../api/training';
import type { Locale, LocalizedText } from '../locale';

const CUSTOM_EXERCISE_DIFFICULTY = 4;

function repeatForLocales<Value>(value: Value): Record<Locale, Value> {
  return { en: value, fr: value };
}

function getNumberedDayName(dayIndex: number): LocalizedText {
  return { en: `Day ${dayIndex + 1}`, fr: `Jour ${dayIndex + 1}` };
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
    return name ? repeatForLocales(name) : getNumberedDayName(index);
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

export function toExerciseInput(exercise: Exercise): ExerciseInput {
  const { name, category, unit, equipment, movement, cues, isArchived } = exercise;
  return {
    name: name.en,
    category,
    unit,
    equipment,
    movement,
    notes: cues.en.join('\n'),
    isArchived,
  };
}

/** Returns the editable fields of `plan` in `locale`. A day that is shown by its number stays unnamed. */
export function toPlanInput(
  { name, level, daysPerWeek, days, dayNames }: Plan,
  locale: Locale,
): PlanInput {
  const ownDayNames = dayNames.map((dayName, index) =>
    dayName[locale] === getNumberedDayName(index)[locale] ? '' : dayName[locale],
  );
  return { name: name[locale], level, daysPerWeek, days, dayNames: ownDayNames };
}
