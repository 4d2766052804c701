import { SECOND_MS } from '@traction/core/duration';
import type { PoolClient } from 'pg';
import type { Context } from '../context';

const STALL_TIMEOUT_SEC = 8;

/**
 * After a network partition or a failover, a query on an open connection waits until TCP gives up,
 * about 15 minutes. This closes each connection that stays busy while the listener's heartbeat is
 * also unanswered, so its request gets a 503 and the pool reconnects. Returns the stop function.
 */
export function watchStalledConnections({ pool, listener, logger }: Context): () => void {
  const stallSecByBusyClient = new Map<PoolClient, number>();
  pool.on('acquire', client => stallSecByBusyClient.set(client, 0));
  pool.on('release', (_error, client) => stallSecByBusyClient.delete(client));

  function closeStalledConnections(): void {
    for (const [client, previousStallSec] of stallSecByBusyClient) {
      const stallSec = listener.isCurrent() ? 0 : previousStallSec + 1;
      stallSecByBusyClient.set(client, stallSec);
      if (stallSec === STALL_TIMEOUT_SEC) {
        logger.warn({ stallSec }, 'Closing a stalled database connection');
        void client.end();
      }
    }
  }

  const timer = setInterval(closeStalledConnections, SECOND_MS).unref();
  return () => clearInterval(timer);
}
