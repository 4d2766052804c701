import {
  CommonActions,
  createNavigationContainerRef,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';
import { LINK_PREFIX } from '@traction/core/links';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { listScreens } from './screens';
import type { StackParams } from './types';

const TAB_FIRST_SCREENS = ['Map', 'Arena', 'Workout', 'Feed', 'Profile'];

export const navigationRef = createNavigationContainerRef<StackParams>();

// A link that arrives before the navigator is mounted, at launch or during sign-in.
let pendingLink: string | null = null;

function parseLink(url: string): { name: string; params?: object } | undefined {
  if (!url.startsWith(LINK_PREFIX)) return undefined;
  const paths = listScreens().flatMap(({ name, linkPath }) => (linkPath ? [[name, linkPath]] : []));
  try {
    return getStateFromPath(url.slice(LINK_PREFIX.length), { screens: Object.fromEntries(paths) })
      ?.routes[0];
  } catch {
    // Another app can send any text, including a malformed percent escape.
    return undefined;
  }
}

/** Opens the screen of a `traction://` link on top of the current one. Ignores unknown links. */
export function openLink(url: string): void {
  if (!navigationRef.isReady()) {
    pendingLink = url;
    return;
  }
  const target = parseLink(url);
  if (!target) return;
  if (TAB_FIRST_SCREENS.includes(target.name)) {
    const params = { screen: target.name, params: target.params, pop: true };
    navigationRef.dispatch(
      CommonActions.navigate('Tabs', { screen: `${target.name}Tab`, params }, { pop: true }),
    );
  } else {
    navigationRef.dispatch(StackActions.push(target.name, target.params));
  }
}

/** Opens `url` when the navigator next mounts, which it does after a sign-in. */
export function deferLink(url: string): void {
  pendingLink = url;
}

export function openPendingLink(): void {
  const url = pendingLink;
  pendingLink = null;
  if (url) openLink(url);
}

export function useIncomingLinks(): void {
  const { system } = useServices();
  useEffect(() => {
    void system.getInitialLink().then(url => url && openLink(url));
    return system.onLink(openLink);
  }, [system]);
}
