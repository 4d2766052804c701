import pg from 'pg';
import type { Logger } from '../logger';
import { CONNECTION_TIMEOUT_MS } from './connection';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 400;
const MAX_SILENCE_MS = 1000;

export interface Subscription {
  channel: string;
  onMessage(payload: string): void;
  /** Called after each connect: messages sent while disconnected are lost. */
  onConnect(): void;
}

/** One LISTEN connection per process, reconnected when it drops. */
export interface Listener {
  /** Must be called before `start`. */
  subscribe(subscription: Subscription): void;
  /** True when the connection answered within the last second, so no older message is pending. */
  isCurrent(): boolean;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createListener(databaseUrl: string, logger: Logger): Listener {
  const subscriptions = new Map<string, Subscription>();
  let client: pg.Client | null = null;
  let timer: NodeJS.Timeout | undefined;
  let pendingCheck = Promise.resolve();
  let lastHeartbeatMs = 0;
  let isStopped = false;

  async function openConnection(): Promise<pg.Client> {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', () => {
      lastHeartbeatMs = 0;
    });
    client.on('notification', ({ channel, payload = '' }) =>
      subscriptions.get(channel)?.onMessage(payload),
    );
    await client.connect();
    for (const subscription of subscriptions.values()) {
      await client.query(`listen ${pg.escapeIdentifier(subscription.channel)}`);
      subscription.onConnect();
    }
    return client;
  }

  async function closeConnection(): Promise<void> {
    lastHeartbeatMs = 0;
    await client?.end();
    client = null;
  }

  async function checkConnection(): Promise<void> {
    try {
      const connection = client ?? (await openConnection());
      await connection.query('select 1');
      lastHeartbeatMs = Date.now();
      scheduleCheck(HEARTBEAT_INTERVAL_MS);
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN connection failed');
      await closeConnection();
      scheduleCheck(RECONNECT_DELAY_MS);
    }
  }

  function start(): Promise<void> {
    pendingCheck = checkConnection();
    return pendingCheck;
  }

  function scheduleCheck(delayMs: number): void {
    if (!isStopped) timer = setTimeout(start, delayMs);
  }

  return {
    subscribe: subscription => void subscriptions.set(subscription.channel, subscription),
    isCurrent: () => Date.now() - lastHeartbeatMs < MAX_SILENCE_MS,
    start,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await pendingCheck;
      await closeConnection();
    },
  };
}
