import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { space, type Space } from '../theme';

interface ScrollOptions {
  gap?: Space;
  onRefresh?(): Promise<unknown>;
}

type SharedScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode' | 'refreshControl'
>;

/** The space that the home indicator takes, which the tab bar already clears where it shows. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? 0 : bottom;
}

/** Padding, keyboard handling and pull to refresh for the scrolling body of a screen. */
export function useScrollProps({ gap = space.x3, onRefresh }: ScrollOptions): SharedScrollProps {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: {
      gap,
      padding: space.x4,
      paddingTop: space.x1,
      paddingBottom: space.x6 + bottomInset,
    },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.action}
        colors={[colors.action]}
        progressBackgroundColor={colors.raised}
      />
    ),
  };
}
