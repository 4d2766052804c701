import { AddSessionScreen } from '../../screens/history/AddSessionScreen';
import { EditSessionScreen } from '../../screens/history/EditSessionScreen';
import { ExerciseTrendScreen } from '../../screens/history/ExerciseTrendScreen';
import { ExerciseTrendsScreen } from '../../screens/history/ExerciseTrendsScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ImportWorkoutsScreen } from '../../screens/history/ImportWorkoutsScreen';
import { LadderScreen } from '../../screens/history/LadderScreen';
import { LaddersScreen } from '../../screens/history/LaddersScreen';
import { SessionScreen } from '../../screens/history/SessionScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type HistoryParams = {
  History: undefined;
  Session: { sessionId: string };
  EditSession: { sessionId: string };
  /** `day` is `YYYY-MM-DD`. */
  AddSession: { day: string };
  ExerciseTrends: undefined;
  ExerciseTrend: { exerciseId: string };
  ImportWorkouts: undefined;
  Ladders: undefined;
  Ladder: { ladderId: string };
};

export const historyScreens: ScreenRegistry<HistoryParams> = {
  History: { component: HistoryScreen, linkPath: 'history' },
  Session: { component: SessionScreen },
  EditSession: { component: EditSessionScreen, hidesTabBar: true },
  AddSession: { component: AddSessionScreen, hidesTabBar: true },
  ExerciseTrends: { component: ExerciseTrendsScreen },
  ExerciseTrend: { component: ExerciseTrendScreen },
  ImportWorkouts: { component: ImportWorkoutsScreen, hidesTabBar: true },
  Ladders: { component: LaddersScreen, linkPath: 'ladders' },
  Ladder: { component: LadderScreen },
};
