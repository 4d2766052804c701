import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { DeviceProviders } from './src/context/DeviceProviders';
import { LoginGate } from './src/navigation/LoginGate';
import type { Services } from './src/services';
import { loadDeviceState, type DeviceState } from './src/storage/deviceState';

const LOAD_RETRY_DELAY_MS = 1000;

interface Props {
  services: Services;
}

/** Traction, on the device services that the entry point hands in. */
export function App({ services }: Props): ReactElement | null {
  const [deviceState, setDeviceState] = useState<DeviceState | null>(null);

  useEffect(() => {
    // Storage and the keychain are unreadable until the phone's first unlock.
    function loadState(): void {
      loadDeviceState(services).then(setDeviceState, () =>
        setTimeout(loadState, LOAD_RETRY_DELAY_MS),
      );
    }
    loadState();
  }, [services]);

  return (
    deviceState && (
      <DeviceProviders services={services} deviceState={deviceState}>
        <ErrorBoundary>
          <LoginGate />
        </ErrorBoundary>
      </DeviceProviders>
    )
  );
}
