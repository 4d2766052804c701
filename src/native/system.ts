import { Appearance, Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { System } from '../services/system';
import { openDirections } from './directions';

// Read once, because `getLocales` is a synchronous native call and every formatter needs the tag.
const languageTag = getLocales()[0]?.languageTag ?? 'en';

export const system: System = {
  getLanguageTag: () => languageTag,
  applyThemeMode: mode => Appearance.setColorScheme(mode === 'system' ? 'auto' : mode),
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  openDirections,
  getInitialLink: async () => (await Linking.getInitialURL()) ?? null,
  onLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
