import type { Plan, PlanItem } from '../api/training';
import type { LocalizedText } from '../locale';

interface Definition extends Omit<Plan, 'days' | 'dayNames' | 'ownerId'> {
  days: { name: LocalizedText; items: PlanItem[] }[];
}

export function definePlan({ days, ...fields }: Definition): Plan {
  return {
    ...fields,
    ownerId: null,
    dayNames: days.map(day => day.name),
    days: days.map(day => day.items),
  };
}
