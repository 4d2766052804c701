import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { connectDeviceEvents } from '../api/queryClient';
import { Page } from '../components/Layout';
import { ToastOutlet } from '../components/ToastOutlet';
import type { Services } from '../services';
import type { DeviceState } from '../storage/deviceState';
import { AuthProvider } from './AuthContext';
import { PreferencesProvider } from './PreferencesContext';
import { ServicesContext } from './ServicesContext';
import { ToastProvider } from './ToastContext';

interface Props {
  services: Services;
  deviceState: DeviceState;
  children: ReactNode;
}

/** The providers that exist whether or not anyone is signed in. */
export function DeviceProviders({ services, deviceState, children }: Props): ReactElement {
  useEffect(() => connectDeviceEvents(services.network), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <PreferencesProvider deviceState={deviceState}>
            <ToastProvider>
              <AuthProvider deviceState={deviceState}>
                <Page>{children}</Page>
                <ToastOutlet />
              </AuthProvider>
            </ToastProvider>
          </PreferencesProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
