import type { Category } from '@traction/core/categories';
import { ArenaScreen } from '../../screens/arena/ArenaScreen';
import { CategoryRankingScreen } from '../../screens/arena/CategoryRankingScreen';
import { JudgeRecordScreen } from '../../screens/arena/JudgeRecordScreen';
import { OwnRecordsScreen } from '../../screens/arena/OwnRecordsScreen';
import { RecordScreen } from '../../screens/arena/RecordScreen';
import { SkillScreen } from '../../screens/arena/SkillScreen';
import { SubmitRecordScreen } from '../../screens/arena/SubmitRecordScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ArenaParams = {
  Arena: undefined;
  Skill: { skillId: string; placeId?: string };
  CategoryRanking: { category: Category };
  Record: { recordId: string };
  OwnRecords: undefined;
  SubmitRecord: { skillId?: string; value?: number; placeId?: string } | undefined;
  JudgeRecord: { recordId: string };
};

export const arenaScreens: ScreenRegistry<ArenaParams> = {
  Arena: { component: ArenaScreen, linkPath: 'arena' },
  Skill: { component: SkillScreen, linkPath: 'skills/:skillId' },
  CategoryRanking: { component: CategoryRankingScreen },
  Record: { component: RecordScreen, linkPath: 'records/:recordId' },
  OwnRecords: { component: OwnRecordsScreen },
  SubmitRecord: { component: SubmitRecordScreen, hidesTabBar: true },
  JudgeRecord: { component: JudgeRecordScreen, hidesTabBar: true },
};
