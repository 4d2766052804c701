import { expect, test, vi } from 'vitest';
import {
  createConnectionRegistry,
  MAX_BUFFERED_BYTES,
  sendEvent,
  sendHeartbeats,
} from '../connections';

function createConnection(bufferedAmount = 0) {
  const socket = {
    OPEN: 1,
    readyState: 1,
    bufferedAmount,
    send: vi.fn(),
    ping: vi.fn(),
    terminate: vi.fn(),
  };
  return { socket, userId: 'user', tokenHash: 'hash', topics: [], isAlive: true, messageCount: 0 };
}

test('drops a socket that has stopped reading', () => {
  const connection = createConnection(MAX_BUFFERED_BYTES + 1);

  sendEvent([connection], { type: 'heartbeat' });

  expect(connection.socket.terminate).toHaveBeenCalled();
});

test('drops a socket that does not answer a ping', () => {
  const connection = createConnection();

  sendHeartbeats([connection]);
  sendHeartbeats([connection]);

  expect(connection.socket.terminate).toHaveBeenCalled();
});

test('keeps a socket that answers a ping', () => {
  const connection = createConnection();

  sendHeartbeats([connection]);
  connection.isAlive = true;
  sendHeartbeats([connection]);

  expect(connection.socket.terminate).not.toHaveBeenCalled();
});

test('removing a connection ends its subscriptions', () => {
  const registry = createConnectionRegistry();
  const connection = createConnection();
  registry.add(connection);
  registry.setTopics(connection, ['topic']);

  registry.remove(connection);

  expect(registry.listByTopic('topic')).toEqual([]);
});
