import type { FollowList } from '@traction/core/api/people';
import { ActivitiesScreen } from '../../screens/community/ActivitiesScreen';
import { AthleteScreen } from '../../screens/community/AthleteScreen';
import { AthleteSearchScreen } from '../../screens/community/AthleteSearchScreen';
import { BlockedAthletesScreen } from '../../screens/community/BlockedAthletesScreen';
import { FeedScreen } from '../../screens/community/FeedScreen';
import { FollowsScreen } from '../../screens/community/FollowsScreen';
import { ReactionsScreen } from '../../screens/community/ReactionsScreen';
import { SuspensionsScreen } from '../../screens/community/SuspensionsScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type CommunityParams = {
  Feed: { segment?: 'friends' | 'community' | 'events' } | undefined;
  Athlete: { userId: string };
  Activities: { userId: string };
  Reactions: { activityId: string };
  AthleteSearch: undefined;
  Follows: { userId: string; list: FollowList };
  BlockedAthletes: undefined;
  Suspensions: undefined;
};

export const communityScreens: ScreenRegistry<CommunityParams> = {
  Feed: { component: FeedScreen, linkPath: 'feed' },
  Athlete: { component: AthleteScreen, linkPath: 'athletes/:userId' },
  Activities: { component: ActivitiesScreen },
  Reactions: { component: ReactionsScreen },
  AthleteSearch: { component: AthleteSearchScreen },
  Follows: { component: FollowsScreen },
  BlockedAthletes: { component: BlockedAthletesScreen },
  Suspensions: { component: SuspensionsScreen },
};
