import type { Plan } from '../api/training';
import type { Goal, Level } from '../profile';
import { ADVANCED_PLANS } from './levels/advanced';
import { BEGINNER_PLANS } from './levels/beginner';
import { INTERMEDIATE_PLANS } from './levels/intermediate';

/** Workouts store these ids: never rename or remove one. */
export const CATALOG_PLANS: Plan[] = [...BEGINNER_PLANS, ...INTERMEDIATE_PLANS, ...ADVANCED_PLANS];

/** Returns the plan of `level` that serves the most `goals`. Ties go to the first in the catalog. */
export function selectStarterPlan(level: Level, goals: readonly Goal[]): Plan {
  const countMatchingGoals = (plan: Plan) => plan.goals.filter(goal => goals.includes(goal)).length;
  return CATALOG_PLANS.filter(plan => plan.level === level).reduce((bestPlan, plan) =>
    countMatchingGoals(plan) > countMatchingGoals(bestPlan) ? plan : bestPlan,
  );
}
