import type { ComponentType } from 'react';
import type { ScreenProps, StackParams } from './types';

export interface ScreenOptions {
  /** For forms and focused flows, which open over the tabs. */
  hidesTabBar?: boolean;
  allowsGuest?: boolean;
  /** The path after `traction://` that opens the screen, such as `places/:placeId`. */
  linkPath?: string;
}

/** The screens of one area, by route name. */
export type ScreenRegistry<AreaParams> = {
  [Name in keyof AreaParams & keyof StackParams]: ScreenOptions & {
    component: ComponentType<ScreenProps<Name>>;
  };
};
