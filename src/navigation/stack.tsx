import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SignInPromptScreen } from '../screens/SignInPromptScreen';
import { listScreens } from './screens';
import type { StackParams } from './types';

export const Stack = createNativeStackNavigator<StackParams>();

export const STACK_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }) => (
    <ErrorBoundary>{children}</ErrorBoundary>
  ),
};

interface StackOptions {
  isGuest: boolean;
  isInsideTab: boolean;
}

/** Every stack can show every screen, so that a place or an athlete opens in the current tab. */
export function renderStackScreens({ isGuest, isInsideTab }: StackOptions): ReactElement[] {
  return listScreens()
    .filter(screen => !(isInsideTab && screen.hidesTabBar))
    .map(({ name, component, allowsGuest }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={isGuest && !allowsGuest ? SignInPromptScreen : (component as ComponentType)}
      />
    ));
}
