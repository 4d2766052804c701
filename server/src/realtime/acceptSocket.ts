import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, subscribeMessageSchema } from '@traction/core/api/realtime';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import { sendEvent, type Connection, type ConnectionRegistry } from './connections';

export const MAX_MESSAGES_PER_HEARTBEAT = 200;

function parseTopics(text: string): string[] | null {
  try {
    return subscribeMessageSchema.parse(JSON.parse(text)).topics;
  } catch {
    return null;
  }
}

function handleMessage(registry: ConnectionRegistry, connection: Connection, text: string): void {
  connection.messageCount++;
  const topics = connection.messageCount <= MAX_MESSAGES_PER_HEARTBEAT ? parseTopics(text) : null;
  if (topics) registry.setTopics(connection, topics);
  else connection.socket.close(CLOSE_CODES.policyViolation);
}

async function hasAccess(db: Database, tokenHash: string): Promise<boolean> {
  const row = await db
    .selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .select('users.id')
    .where('tokenHash', '=', tokenHash)
    .where('suspensionReason', 'is', null)
    .executeTakeFirst();
  return row !== undefined;
}

export async function acceptSocket(
  db: Database,
  registry: ConnectionRegistry,
  socket: WebSocket,
  { userId, tokenHash }: Caller,
): Promise<void> {
  const connection: Connection = {
    socket,
    userId,
    tokenHash,
    topics: [],
    isAlive: true,
    messageCount: 0,
  };
  registry.add(connection);
  socket.on('close', () => registry.remove(connection));
  socket.on('message', data => handleMessage(registry, connection, String(data)));
  socket.on('pong', () => {
    connection.isAlive = true;
  });

  // A revocation published during the handshake found no connection to close.
  if (await hasAccess(db, tokenHash)) sendEvent([connection], { type: 'heartbeat' });
  else socket.close(CLOSE_CODES.accessRevoked);
}
