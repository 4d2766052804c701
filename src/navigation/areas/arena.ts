import { ArenaScreen } from '../../screens/arena/ArenaScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ArenaParams = {
  Arena: undefined;
  Skill: { skillId: string; placeId?: string };
  Record: { recordId: string };
  SubmitRecord: { skillId?: string; value?: number; placeId?: string } | undefined;
};

export const arenaScreens: ScreenRegistry<ArenaParams> = {
  Arena: { component: ArenaScreen, linkPath: 'arena' },
};
