import { SignInPromptScreen } from '../screens/SignInPromptScreen';
import { accountsScreens } from './areas/accounts';
import { arenaScreens } from './areas/arena';
import { communityScreens } from './areas/community';
import { eventsScreens } from './areas/events';
import { historyScreens } from './areas/history';
import { mapScreens } from './areas/map';
import { moderationScreens } from './areas/moderation';
import { placesScreens } from './areas/places';
import { proScreens } from './areas/pro';
import { profileScreens } from './areas/profile';
import { workoutScreens } from './areas/workout';
import type { ScreenOptions } from './screenRegistry';
import type { StackParams } from './types';

interface RegisteredScreen extends ScreenOptions {
  name: keyof StackParams;
  component: unknown;
}

export function listScreens(): RegisteredScreen[] {
  const screens = {
    ...accountsScreens,
    ...arenaScreens,
    ...communityScreens,
    ...eventsScreens,
    ...historyScreens,
    ...mapScreens,
    ...moderationScreens,
    ...placesScreens,
    ...proScreens,
    ...profileScreens,
    ...workoutScreens,
    SignInPrompt: { component: SignInPromptScreen },
  };
  return Object.entries(screens).map(([name, screen]) => ({
    name: name as keyof StackParams,
    ...screen,
  }));
}
