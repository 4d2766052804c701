import type { Network } from '../../src/services/network';
import type { PermissionStatus } from '../../src/services/permission';
import type { Push, PushMessage } from '../../src/services/push';
import { createEmitter } from '../../src/utils/emitter';

const POLL_INTERVAL_MS = 1000;

export type PushContent = Omit<PushMessage, 'wasTapped'>;

export interface PushStandIn extends Push {
  emitMessage(message: PushMessage): void;
}

/** A `Push` whose messages are emitted by hand. */
export function createPushStandIn(
  token: string,
  getPermission: () => PermissionStatus,
): PushStandIn {
  const messages = createEmitter<PushMessage>();
  return {
    getPermission: async () => getPermission(),
    requestPermission: async () => getPermission(),
    getToken: async () => ({ platform: 'android', token }),
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
  };
}

async function fetchDevPushes(network: Network, token: string): Promise<PushContent[]> {
  const response = await network.fetch(`${network.apiUrl}/dev/push-deliveries`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token }),
  });
  return response.ok ? ((await response.json()) as PushContent[]) : [];
}

/** Calls `listener` with each push that the dev server sends to `token`. Returns the stop function. */
export function pollDevPushes(
  network: Network,
  token: string,
  listener: (push: PushContent) => void,
): () => void {
  const timer = setInterval(async () => {
    // While the device is offline, its pushes wait on the server.
    const pushes = await fetchDevPushes(network, token).catch(() => []);
    for (const push of pushes) listener(push);
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
