import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountsParams } from './areas/accounts';
import type { ArenaParams } from './areas/arena';
import type { CommunityParams } from './areas/community';
import type { EventsParams } from './areas/events';
import type { HistoryParams } from './areas/history';
import type { MapParams } from './areas/map';
import type { ModerationParams } from './areas/moderation';
import type { PlacesParams } from './areas/places';
import type { ProParams } from './areas/pro';
import type { ProfileParams } from './areas/profile';
import type { WorkoutParams } from './areas/workout';

type ScreenParams = AccountsParams &
  ArenaParams &
  CommunityParams &
  EventsParams &
  HistoryParams &
  MapParams &
  ModerationParams &
  PlacesParams &
  ProParams &
  ProfileParams &
  WorkoutParams & { SignInPrompt: undefined };

export type TabParams = Record<
  'MapTab' | 'ArenaTab' | 'WorkoutTab' | 'FeedTab' | 'ProfileTab',
  NavigatorScreenParams<ScreenParams> | undefined
>;

export type StackParams = ScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
