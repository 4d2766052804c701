import { sessionSchema, type Session } from '@traction/core/api/sessions';
import { z } from 'zod';
import type { QueueEntry } from '../offlineQueue';

const queuedSessionsSchema = z
  .union([
    sessionSchema.transform(session => [session]),
    z.object({ sessions: z.array(sessionSchema) }).transform(batch => batch.sessions),
  ])
  .catch([]);

export function buildSessionKey(sessionId: string): string {
  return `session:${sessionId}`;
}

/** The key of an import's undo request, and the prefix of its batches' keys. */
export function buildImportKey(importId: string): string {
  return `import:${importId}`;
}

export function selectSessionEntries(entries: QueueEntry[]): QueueEntry[] {
  return entries.filter(entry => entry.kind === 'session');
}

export function listDeletionKeys(entries: QueueEntry[]): string[] {
  return selectSessionEntries(entries)
    .filter(entry => entry.request.method === 'DELETE')
    .map(entry => entry.key);
}

export function isQueuedForDeletion({ id, importId }: Session, deletionKeys: string[]): boolean {
  return (
    deletionKeys.includes(buildSessionKey(id)) ||
    (importId !== undefined && deletionKeys.includes(buildImportKey(importId)))
  );
}

/** Returns the last queued version of each session. */
export function listQueuedSessions(entries: QueueEntry[]): Session[] {
  const sessions = selectSessionEntries(entries).flatMap(entry =>
    queuedSessionsSchema.parse(entry.request.body),
  );
  return [...new Map(sessions.map(session => [session.id, session])).values()];
}
