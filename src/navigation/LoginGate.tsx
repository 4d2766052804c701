import type { User } from '@traction/core/api/users';
import type { ReactElement } from 'react';
import { AccountProviders } from '../context/AccountProviders';
import { useAuth } from '../context/AuthContext';
import { OnboardingScreen } from '../screens/accounts/OnboardingScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { SuspendedScreen } from '../screens/accounts/SuspendedScreen';
import { useIncomingLinks } from './links';
import { MainNavigator } from './MainNavigator';

function renderAccountScreen(user: User | null): ReactElement {
  if (user?.suspensionReason) return <SuspendedScreen />;
  if (user && !user.isOnboarded) return <OnboardingScreen />;
  return <MainNavigator />;
}

/** Chooses between Sign-in, Onboarding and the app. */
export function LoginGate(): ReactElement {
  const { token, user } = useAuth();
  useIncomingLinks();
  if (token === null) return <SignInScreen />;
  return <AccountProviders>{renderAccountScreen(user)}</AccountProviders>;
}
