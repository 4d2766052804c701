import type { Preferences } from '@traction/core/api/users';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { createTranslator } from '../i18n';
import type { DeviceState } from '../storage/deviceState';
import { createTheme } from '../theme';
import { createRequiredContext } from '../utils/requiredContext';
import { useServices } from './ServicesContext';

interface PreferencesValue {
  preferences: Preferences;
  /** Changes this phone only. Screens use `useUpdatePreferences`, which also tells the server. */
  setPreferences(preferences: Preferences): Promise<void>;
}

interface Props {
  deviceState: DeviceState;
  children: ReactNode;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesProvider');
export { usePreferences };

/** Applies the language and the theme. */
export function PreferencesProvider({ deviceState, children }: Props): ReactElement {
  const [preferences, setPreferencesState] = useState(deviceState.initialPreferences);
  const [translator] = useState(() => createTranslator(preferences.locale));
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
  const theme = useMemo(
    () => createTheme(scheme, preferences.accent),
    [scheme, preferences.accent],
  );

  const { system } = useServices();
  useEffect(() => system.applyThemeMode?.(preferences.theme), [system, preferences.theme]);

  const setPreferences = useCallback(
    async (nextPreferences: Preferences) => {
      setPreferencesState(nextPreferences);
      await translator.changeLanguage(nextPreferences.locale);
      await deviceState.savePreferences(nextPreferences);
    },
    [translator, deviceState],
  );
  const value = useMemo(() => ({ preferences, setPreferences }), [preferences, setPreferences]);

  return (
    <PreferencesContext value={value}>
      <I18nextProvider i18n={translator}>
        <ThemeProvider theme={theme}>
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          {children}
        </ThemeProvider>
      </I18nextProvider>
    </PreferencesContext>
  );
}
