import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { Services } from '../../src/services';
import { createIdentityStandIn } from '../standIns/identity';
import { loginControl } from './controls';
import { billing } from './standIns/billing';
import { DateTimePicker } from './standIns/DateTimePicker';
import { haptics, keepAwake, localNotifications, sharing, sounds, system } from './standIns/device';
import { location } from './standIns/location';
import { MapView } from './standIns/MapView';
import { network } from './standIns/network';
import { documentPicker, mediaPicker } from './standIns/pickers';
import { push } from './standIns/push';
import { storage, tokenStorage } from './standIns/storage';
import { VideoPlayer } from './standIns/VideoPlayer';

const services: Services = {
  billing,
  documentPicker,
  haptics,
  identity: createIdentityStandIn(network, async () => loginControl.get()),
  keepAwake,
  localNotifications,
  location,
  mediaPicker,
  network,
  push,
  sharing,
  sounds,
  storage,
  system,
  tokenStorage,
  DateTimePicker,
  MapView,
  VideoPlayer,
};

export function mountApp(container: HTMLElement): void {
  createRoot(container).render(<App services={services} />);
}
