import { PaywallScreen } from '../../screens/pro/PaywallScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type ProParams = {
  Paywall: undefined;
};

export const proScreens: ScreenRegistry<ProParams> = {
  Paywall: { component: PaywallScreen, hidesTabBar: true, linkPath: 'pro' },
};
