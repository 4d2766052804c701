import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { StoryScreen } from '../../screens/profile/StoryScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ProfileParams = {
  Profile: undefined;
  Story:
    | { kind: 'record'; recordId: string }
    | { kind: 'session'; sessionId: string }
    | { kind: 'profile' }
    | { kind: 'recap'; month: string };
};

export const profileScreens: ScreenRegistry<ProfileParams> = {
  Profile: { component: ProfileScreen, linkPath: 'profile' },
  Story: { component: StoryScreen, hidesTabBar: true, linkPath: 'stories/:kind' },
};
