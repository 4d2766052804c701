import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

/**
 * Returns a query's `enabled` option, which is false while its screen is hidden. Hidden screens
 * stay mounted, and would otherwise refetch on every invalidation. Unlike `useIsFocused`, it
 * re-renders nothing when the focus changes: `MainNavigator` refetches the screen that gains it.
 */
export function useEnabledWhileFocused(isEnabled = true): () => boolean {
  // Undefined in a provider above the navigators.
  const navigation = useContext(NavigationContext);
  return useCallback(() => isEnabled && (navigation?.isFocused() ?? true), [isEnabled, navigation]);
}
