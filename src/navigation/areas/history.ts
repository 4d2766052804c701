import type { ScreenRegistry } from '../screenRegistry';

export type HistoryParams = {
  History: undefined;
  Session: { sessionId: string };
  ExerciseTrend: { exerciseId: string };
  ImportWorkouts: undefined;
  Ladders: undefined;
  Ladder: { ladderId: string };
};

export const historyScreens: ScreenRegistry<HistoryParams> = {};
