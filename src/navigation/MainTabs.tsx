import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { FeedIcon } from '../components/icons/FeedIcon';
import type { Icon } from '../components/icons/IconFrame';
import { MapIcon } from '../components/icons/MapIcon';
import { PersonIcon } from '../components/icons/PersonIcon';
import { PullUpIcon } from '../components/icons/PullUpIcon';
import { TrophyIcon } from '../components/icons/TrophyIcon';
import { ResumeWorkoutBar } from '../components/workout/ResumeWorkoutBar';
import { useAccount } from '../context/AccountContext';
import { space, textVariants } from '../theme';
import { renderStackScreens, Stack, STACK_PROPS } from './stack';
import type { TabParams } from './types';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'MapTab', firstScreen: 'Map', label: 'map', icon: MapIcon },
  { name: 'ArenaTab', firstScreen: 'Arena', label: 'arena', icon: TrophyIcon },
  { name: 'WorkoutTab', firstScreen: 'Workout', label: 'workout', icon: PullUpIcon },
  { name: 'FeedTab', firstScreen: 'Feed', label: 'feed', icon: FeedIcon },
  { name: 'ProfileTab', firstScreen: 'Profile', label: 'profile', icon: PersonIcon },
] as const;

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <ResumeWorkoutBar />
      <BottomTabBar {...props} />
    </>
  );
}

function createIconRenderer(TabIcon: Icon): (state: { focused: boolean }) => ReactElement {
  return ({ focused }) => <TabIcon size={24} color={focused ? 'action' : 'quiet'} />;
}

/** The five tabs, each with its own stack. */
export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isGuest = useAccount().userId === null;
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.quiet,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textVariants.micro,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: space.x1 },
      }}
    >
      {TABS.map(({ name, firstScreen, label, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title: t(`common.tabs.${label}`), tabBarIcon: createIconRenderer(icon) }}
        >
          {() => (
            <Stack.Navigator initialRouteName={firstScreen} {...STACK_PROPS}>
              {renderStackScreens({ isGuest, isInsideTab: true })}
            </Stack.Navigator>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
