import { CLOSE_CODES, type RealtimeEvent } from '@traction/core/api/realtime';
import type { WebSocket } from '@fastify/websocket';

export const MAX_SOCKETS_PER_USER = 10;
export const MAX_BUFFERED_BYTES = 64 * 1024;

export interface Connection {
  socket: WebSocket;
  userId: string;
  tokenHash: string;
  topics: string[];
  /** Whether the socket has answered the last ping. */
  isAlive: boolean;
  /** Messages received since the last heartbeat. */
  messageCount: number;
}

/** The sockets of this process, indexed by athlete and by topic. */
export interface ConnectionRegistry {
  add(connection: Connection): void;
  remove(connection: Connection): void;
  setTopics(connection: Connection, topics: string[]): void;
  listAll(): Connection[];
  listUserIds(): string[];
  listByUser(userId: string): Connection[];
  listByTopic(topic: string): Connection[];
}

type ConnectionIndex = Map<string, Set<Connection>>;

function addToIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  index.set(key, (index.get(key) ?? new Set<Connection>()).add(connection));
}

function removeFromIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  const connections = index.get(key);
  connections?.delete(connection);
  if (connections?.size === 0) index.delete(key);
}

export function createConnectionRegistry(): ConnectionRegistry {
  const connectionsByUser: ConnectionIndex = new Map();
  const connectionsByTopic: ConnectionIndex = new Map();

  function listByUser(userId: string): Connection[] {
    return [...(connectionsByUser.get(userId) ?? [])];
  }

  function setTopics(connection: Connection, topics: string[]): void {
    for (const topic of connection.topics) removeFromIndex(connectionsByTopic, topic, connection);
    for (const topic of topics) addToIndex(connectionsByTopic, topic, connection);
    connection.topics = topics;
  }

  return {
    add(connection) {
      addToIndex(connectionsByUser, connection.userId, connection);
      const oldestConnections = listByUser(connection.userId).slice(0, -MAX_SOCKETS_PER_USER);
      closeConnections(oldestConnections, CLOSE_CODES.policyViolation);
    },
    remove(connection) {
      setTopics(connection, []);
      removeFromIndex(connectionsByUser, connection.userId, connection);
    },
    setTopics,
    listAll: () => [...connectionsByUser.keys()].flatMap(listByUser),
    listUserIds: () => [...connectionsByUser.keys()],
    listByUser,
    listByTopic: topic => [...(connectionsByTopic.get(topic) ?? [])],
  };
}

/** Serializes `event` once for all `connections`, and drops those that have stopped reading. */
export function sendEvent(connections: Connection[], event: RealtimeEvent): void {
  const text = JSON.stringify(event);
  for (const { socket } of connections) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else if (socket.readyState === socket.OPEN) socket.send(text);
  }
}

export function closeConnections(connections: Connection[], closeCode: number): void {
  for (const { socket } of connections) socket.close(closeCode);
}

/** Drops the connections that did not answer the previous ping, and pings the others. */
export function sendHeartbeats(connections: Connection[]): void {
  for (const connection of connections) {
    if (connection.isAlive) connection.socket.ping();
    else connection.socket.terminate();
    connection.isAlive = false;
    connection.messageCount = 0;
  }
  // The WebSocket API hides pings from clients, so they detect a dead server through this event.
  sendEvent(connections, { type: 'heartbeat' });
}
