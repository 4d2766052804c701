import { realtimeEventSchema, realtimeRoutes } from '@traction/core/api/realtime';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 15_000;

/** Opens a socket that records its events and closes with the test. Rejects if it is refused. */
export async function openRealtimeClient(server, { token }, topics = []) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + realtimeRoutes.openSocket.path, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  const events = [];
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  socket.on('message', data => events.push(realtimeEventSchema.parse(JSON.parse(String(data)))));
  await once(socket, 'message');
  onTestFinished(() => socket.terminate());

  // Frames are handled in order, so the pong confirms the subscription.
  socket.send(JSON.stringify({ type: 'subscribe', topics }));
  socket.ping();
  await once(socket, 'pong');

  const listEvents = type => events.filter(event => event.type === type);
  return {
    socket,
    closeCode,
    listEvents,
    waitForEvent: (type, isMatch = _event => true) =>
      vi.waitUntil(() => listEvents(type).find(isMatch), { timeout: EVENT_TIMEOUT_MS }),
  };
}
