export interface Network {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Opens a WebSocket to `path` on the API, authenticated by `token`. */
  openSocket(path: string, token: string): WebSocket;
  /** Reports the current connectivity, then each change. Returns the unsubscribe function. */
  onConnectivityChange(listener: (isOnline: boolean) => void): () => void;
}
