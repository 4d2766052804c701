import type { PlanInput } from '@traction/core/api/training';
import { CatalogScreen } from '../../screens/workout/CatalogScreen';
import { CircuitScreen } from '../../screens/workout/CircuitScreen';
import { ExerciseScreen } from '../../screens/workout/ExerciseScreen';
import { LiveWorkoutScreen } from '../../screens/workout/LiveWorkoutScreen';
import { PlanEditorScreen } from '../../screens/workout/PlanEditorScreen';
import { PlanScreen } from '../../screens/workout/PlanScreen';
import { TrainHereScreen } from '../../screens/workout/TrainHereScreen';
import { WorkoutScreen } from '../../screens/workout/WorkoutScreen';
import { WorkoutSummaryScreen } from '../../screens/workout/WorkoutSummaryScreen';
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
  LiveWorkout: { component: LiveWorkoutScreen, hidesTabBar: true },
  WorkoutSummary: { component: WorkoutSummaryScreen, hidesTabBar: true },
  Circuit: { component: CircuitScreen, hidesTabBar: true },
  TrainHere: { component: TrainHereScreen, hidesTabBar: true },
  Catalog: { component: CatalogScreen },
  Exercise: { component: ExerciseScreen },
  Plan: { component: PlanScreen },
  PlanEditor: { component: PlanEditorScreen, hidesTabBar: true },
};
