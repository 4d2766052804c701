import type { ScreenRegistry } from '../screenRegistry';

export type ProParams = {
  Paywall: undefined;
};

export const proScreens: ScreenRegistry<ProParams> = {};
