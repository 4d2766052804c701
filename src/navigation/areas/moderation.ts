import { ModerationLogScreen } from '../../screens/moderation/ModerationLogScreen';
import { ModerationScreen } from '../../screens/moderation/ModerationScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ModerationParams = {
  Moderation: undefined;
  ModerationLog: undefined;
};

export const moderationScreens: ScreenRegistry<ModerationParams> = {
  Moderation: { component: ModerationScreen, linkPath: 'moderation' },
  ModerationLog: { component: ModerationLogScreen },
};
