import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../testLogins';
import {
  cameraPermissionControl,
  deviceEventsControl,
  locationPermissionControl,
  loginControl,
  notificationPermissionControl,
  offlineControl,
  positionControl,
} from '../controls';
import { ControlSelect } from './ControlSelect';
import { useControl } from './useControl';

const PERMISSIONS = { granted: 'granted', denied: 'denied', 'not asked': 'undetermined' } as const;
const VISIBLE_EVENT_COUNT = 4;

function applyPosition(text: string): void {
  const [lat = NaN, lon = NaN] = text.split(',').map(parseFloat);
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) positionControl.set({ lat, lon });
}

/** The simulated phone's login, network, position and permissions. */
export function DevicePanel(): ReactElement {
  const { lat, lon } = positionControl.get();
  const events = useControl(deviceEventsControl).slice(-VISIBLE_EVENT_COUNT);
  return (
    <section>
      <h2>Phone</h2>
      <ControlSelect label="Next sign-in" control={loginControl} options={TEST_LOGINS} />
      <ControlSelect
        label="Network"
        control={offlineControl}
        options={{ online: false, offline: true }}
      />
      <label>
        Position
        <input
          defaultValue={`${lat}, ${lon}`}
          onChange={event => applyPosition(event.target.value)}
        />
      </label>
      <ControlSelect label="Location" control={locationPermissionControl} options={PERMISSIONS} />
      <ControlSelect label="Camera" control={cameraPermissionControl} options={PERMISSIONS} />
      <ControlSelect
        label="Notifications"
        control={notificationPermissionControl}
        options={PERMISSIONS}
      />
      <h2>Calls to the phone</h2>
      {events.map(({ type, detail }, index) => (
        <p key={index}>
          {type} {JSON.stringify(detail)}
        </p>
      ))}
    </section>
  );
}
