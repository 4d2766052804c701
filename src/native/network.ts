import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/network';

export function createNetwork(apiUrl: string): Network {
  // By default, NetInfo polls a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    openSocket: (path, token) =>
      new WebSocket(apiUrl.replace(/^http/, 'ws') + path, null, {
        headers: { Authorization: `Bearer ${token}` },
      }),
    // `isConnected` is null while unknown, and a request is then worth trying.
    onConnectivityChange: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
