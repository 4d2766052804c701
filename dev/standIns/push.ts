import type { PermissionStatus } from '../../src/services/permission';
import type { Push, PushMessage } from '../../src/services/push';
import { createEmitter } from '../../src/utils/emitter';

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
