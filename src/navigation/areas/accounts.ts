import type { ScreenRegistry } from '../screenRegistry';

export type AccountsParams = {
  Settings: undefined;
  EditProfile: undefined;
};

export const accountsScreens: ScreenRegistry<AccountsParams> = {};
