import type { Network } from '../../../src/services/network';
import { offlineControl } from '../controls';

const apiUrl = `${window.location.origin}/api`;

export const network: Network = {
  apiUrl,
  async fetch(url, init) {
    if (offlineControl.get()) throw new TypeError('Network request failed: isOffline=true');
    return fetch(url, init);
  },
  openSocket(path, token) {
    // A browser cannot set the header, so the preview's proxy builds it from this subprotocol.
    const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + path, ['bearer', token]);
    const closeIfOffline = () => offlineControl.get() && socket.close();
    socket.addEventListener('close', offlineControl.subscribe(closeIfOffline));
    closeIfOffline();
    return socket;
  },
  onConnectivityChange(listener) {
    const reportConnectivity = () => listener(!offlineControl.get());
    reportConnectivity();
    return offlineControl.subscribe(reportConnectivity);
  },
};
