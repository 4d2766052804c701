import { CreditsScreen } from '../../screens/accounts/CreditsScreen';
import { EditProfileScreen } from '../../screens/accounts/EditProfileScreen';
import { OfflineQueueScreen } from '../../screens/accounts/OfflineQueueScreen';
import { SettingsScreen } from '../../screens/accounts/SettingsScreen';
import { SignInMethodsScreen } from '../../screens/accounts/SignInMethodsScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type AccountsParams = {
  Settings: undefined;
  EditProfile: undefined;
  SignInMethods: undefined;
  OfflineQueue: undefined;
  Credits: undefined;
};

export const accountsScreens: ScreenRegistry<AccountsParams> = {
  Settings: { component: SettingsScreen, linkPath: 'settings' },
  EditProfile: { component: EditProfileScreen, hidesTabBar: true },
  SignInMethods: { component: SignInMethodsScreen },
  OfflineQueue: { component: OfflineQueueScreen },
  Credits: { component: CreditsScreen, allowsGuest: true },
};
