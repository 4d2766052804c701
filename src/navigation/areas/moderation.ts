import type { ScreenRegistry } from '../screenRegistry';

export type ModerationParams = {
  Moderation: undefined;
};

export const moderationScreens: ScreenRegistry<ModerationParams> = {};
