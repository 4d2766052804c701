import { WorkoutScreen } from '../../screens/workout/WorkoutScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type WorkoutParams = {
  Workout: undefined;
  LiveWorkout: undefined;
  TrainHere: { placeId: string };
  Exercise: { exerciseId: string };
};

export const workoutScreens: ScreenRegistry<WorkoutParams> = {
  Workout: { component: WorkoutScreen, linkPath: 'workout' },
};
