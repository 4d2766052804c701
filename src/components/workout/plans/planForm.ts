import { planInputSchema, type PlanInput } from '@traction/core/api/training';
import type { Level } from '@traction/core/profile';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

const { shape } = planInputSchema;

/** The rules of `planInputSchema`, with each day's name and items together as `useFieldArray` needs. */
export const planFormSchema = z.object({
  name: shape.name,
  level: shape.level,
  daysPerWeek: shape.daysPerWeek.unwrap(),
  days: z.array(z.object({ name: shape.dayNames.unwrap().element, items: shape.days.element })),
});
export type PlanFormValues = z.output<typeof planFormSchema>;
export type PlanFormControl = Control<PlanFormValues, unknown, PlanFormValues>;

export function toPlanFormValues(input: Partial<PlanInput>, defaultLevel: Level): PlanFormValues {
  const { name = '', level = defaultLevel, days = [[]], dayNames = [] } = input;
  return {
    name,
    level,
    daysPerWeek: shape.daysPerWeek.parse(input.daysPerWeek),
    days: days.map((items, index) => ({ name: dayNames[index] ?? '', items })),
  };
}

export function fromPlanFormValues({ days, ...fields }: PlanFormValues): PlanInput {
  return { ...fields, days: days.map(day => day.items), dayNames: days.map(day => day.name) };
}
