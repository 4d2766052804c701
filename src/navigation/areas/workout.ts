import type { PlanInput } from '@traction/core/api/training';
import { WorkoutScreen } from '../../screens/workout/WorkoutScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type WorkoutParams = {
  Workout: undefined;
  LiveWorkout: undefined;
  /** `previousXp` is the athlete's XP before the workout. */
  WorkoutSummary: { sessionId: string; previousXp: number };
  Circuit: undefined;
  TrainHere: { placeId: string };
  Catalog: undefined;
  Exercise: { exerciseId: string };
  Plan: { planId: string };
  /** With `planId`, saving replaces that plan. Without it, saving creates one. */
  PlanEditor: { planId?: string; initialValues?: Partial<PlanInput> };
};

export const workoutScreens: ScreenRegistry<WorkoutParams> = {
  Workout: { component: WorkoutScreen, linkPath: 'workout' },
};
