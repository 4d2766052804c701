import websocket from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, realtimeRoutes } from '@traction/core/api/realtime';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Module } from '../module';
import { acceptSocket } from './acceptSocket';
import { createConnectionRegistry, sendHeartbeats } from './connections';
import { startDispatcher } from './dispatcher';

const MAX_MESSAGE_BYTES = 8 * 1024;

function refusePlainRequest(): never {
  throw new RefusalError(commonRefusals.invalidRequest);
}

export const realtimeModule: Module = {
  async registerRoutes(router, context) {
    const registry = createConnectionRegistry();
    const stopDispatcher = startDispatcher(context, registry);
    const heartbeatTimer = setInterval(
      () => sendHeartbeats(registry.listAll()),
      HEARTBEAT_INTERVAL_MS,
    ).unref();

    await router.app.register(websocket, {
      options: { maxPayload: MAX_MESSAGE_BYTES },
      errorHandler(error, socket) {
        context.logger.info({ err: error }, 'WebSocket failed');
        socket.terminate();
      },
      async preClose() {
        clearInterval(heartbeatTimer);
        await stopDispatcher();
        // A closing handshake would make shutdown wait for unreachable phones.
        for (const { socket } of registry.listAll()) socket.terminate();
      },
    });

    router.add(realtimeRoutes.openSocket, refusePlainRequest, {
      // The route's access rule has established that the viewer is a Caller.
      wsHandler: (socket, request) =>
        acceptSocket(context.db, registry, socket, request.viewer as Caller),
    });
  },
};
