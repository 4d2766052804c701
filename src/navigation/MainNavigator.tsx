import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { refetchStaleQueries } from '../api/queryClient';
import { Celebrations } from '../components/profile/Celebrations';
import { useAccount } from '../context/AccountContext';
import { BillingSync } from '../context/BillingSync';
import { PushSync } from '../context/PushSync';
import { RealtimeSync } from '../context/RealtimeSync';
import { fonts, type Theme } from '../theme';
import { navigationRef, openPendingLink } from './links';
import { MainTabs } from './MainTabs';
import { renderStackScreens, Stack, STACK_PROPS } from './stack';

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  // Each weight is its own family. A numeric weight would make Android fall back to Roboto.
  const font = { fontFamily: fonts.semibold, fontWeight: 'normal' } as const;
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.hairline,
      notification: colors.notice,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

/** The signed-in app: the tabs, and the screens that cover them. */
export function MainNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { userId, queryClient } = useAccount();
  const isGuest = userId === null;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={openPendingLink}
      // Screens stay mounted in their stacks, so returning to one would not refetch its stale data.
      onStateChange={() => refetchStaleQueries(queryClient)}
    >
      {!isGuest && (
        <>
          <RealtimeSync />
          <PushSync />
          <BillingSync />
        </>
      )}

      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {renderStackScreens({ isGuest, isInsideTab: false })}
      </Stack.Navigator>
      {!isGuest && <Celebrations />}
    </NavigationContainer>
  );
}
