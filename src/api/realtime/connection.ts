import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  realtimeEventSchema,
  type RealtimeEvent,
  type SubscribeMessage,
} from '@traction/core/api/realtime';
import { SECOND_MS } from '@traction/core/duration';

const BASE_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;
const SUBSCRIBE_DELAY_MS = 250;
export const HANDSHAKE_TIMEOUT_MS = 15 * SECOND_MS;
export const HEARTBEAT_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface ConnectionOptions {
  openSocket(): WebSocket;
  listTopics(): string[];
  /** Called on every connection. Events sent before it were lost. */
  onConnect(): void;
  onEvent(event: RealtimeEvent): void;
  onAccessRevoked(): void;
}

export interface RealtimeConnection {
  /** While enabled, the connection is kept open and retried with backoff. */
  setEnabled(isEnabled: boolean): void;
  /** Sends the result of `listTopics` soon, once for any number of calls. */
  syncTopics(): void;
}

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function computeRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * 2 ** failureCount);
  return (ceilingMs / 2) * (1 + Math.random());
}

/** Returns null for an event that this version of the app does not know. */
function parseEvent(data: unknown): RealtimeEvent | null {
  try {
    return realtimeEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

export function createRealtimeConnection(options: ConnectionOptions): RealtimeConnection {
  let socket: WebSocket | null = null;
  let isEnabled = false;
  let isConnected = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let subscribeTimer: ReturnType<typeof setTimeout> | undefined;

  function sendTopics(): void {
    subscribeTimer = undefined;
    const message: SubscribeMessage = { type: 'subscribe', topics: options.listTopics() };
    socket?.send(JSON.stringify(message));
  }

  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(scheduleRetry, timeoutMs);
  }

  function handleMessage({ data }: { data?: unknown }): void {
    restartTimeout(HEARTBEAT_TIMEOUT_MS);
    if (isConnected) {
      // Not on the first message: a server that accepts and then closes must still get backoff.
      failureCount = 0;
    } else {
      isConnected = true;
      sendTopics();
      options.onConnect();
    }
    const event = parseEvent(data);
    if (event) options.onEvent(event);
  }

  function handleClose({ code }: { code?: number }): void {
    scheduleRetry();
    if (code === CLOSE_CODES.accessRevoked) options.onAccessRevoked();
  }

  function openSocket(): void {
    socket = options.openSocket();
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    restartTimeout(HANDSHAKE_TIMEOUT_MS);
  }

  function closeSocket(): void {
    for (const timer of [retryTimer, timeoutTimer, subscribeTimer]) clearTimeout(timer);
    subscribeTimer = undefined;
    isConnected = false;
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleRetry(): void {
    closeSocket();
    retryTimer = setTimeout(openSocket, computeRetryDelayMs(failureCount));
    failureCount++;
  }

  return {
    setEnabled(value) {
      if (value === isEnabled) return;
      isEnabled = value;
      failureCount = 0;
      if (isEnabled) openSocket();
      else closeSocket();
    },
    syncTopics() {
      if (isConnected) subscribeTimer ??= setTimeout(sendTopics, SUBSCRIBE_DELAY_MS);
    },
  };
}
