import { FeedScreen } from '../../screens/community/FeedScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type CommunityParams = {
  Feed: { segment?: 'friends' | 'community' | 'events' } | undefined;
  Athlete: { userId: string };
  AthleteSearch: undefined;
  Follows: { userId: string; list: 'followers' | 'following' };
  BlockedAthletes: undefined;
};

export const communityScreens: ScreenRegistry<CommunityParams> = {
  Feed: { component: FeedScreen, linkPath: 'feed' },
};
