import { MAX_PAGE_SIZE } from '@traction/core/api/page';
import {
  MAX_SESSIONS_PER_IMPORT_BATCH,
  sessionRefusals,
  sessionRoutes,
  type Session,
  type SessionChanges,
} from '@traction/core/api/sessions';
import { compareSessions } from '@traction/core/history/calendar';
import { splitBySize } from '@traction/core/history/splitBySize';
import { RefusalError } from '@traction/core/refusal';
import type { ApiClient } from '../../api/client';
import { createMutex } from '../../utils/mutex';
import type { OfflineQueue } from '../offlineQueue';
import type { HistoryStore } from './historyStore';
import {
  buildImportKey,
  buildSessionKey,
  isQueuedForDeletion,
  listDeletionKeys,
  listQueuedSessions,
} from './queuedChanges';

// About 400 KB of JSON: under the server's body limit and Android's value limit.
const MAX_SETS_PER_IMPORT_BATCH = 3000;

/**
 * Writes reach the offline queue first and the store second, so the queue is the write-ahead log.
 * Each resolves once both are on disk.
 */
export interface HistorySync {
  saveSession(session: Session): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  importSessions(
    importId: string,
    sessions: Session[],
    onProgress: (importedCount: number) => void,
  ): Promise<void>;
  undoImport(importId: string): Promise<void>;
  /** Applies queued writes that a kill kept from reaching the store. */
  replayQueue(): Promise<void>;
  /** Downloads the changes that the server has had since the last call. Needs a connection. */
  pullChanges(): Promise<void>;
}

function splitIntoBatches(sessions: Session[]): Session[][] {
  const sortedSessions = [...sessions].sort(compareSessions);
  return splitBySize(sortedSessions, MAX_SETS_PER_IMPORT_BATCH, ({ sets }) => sets.length).flatMap(
    batch => splitBySize(batch, MAX_SESSIONS_PER_IMPORT_BATCH, () => 1),
  );
}

/** Reads every page before any is applied, so that the digest is recomputed at most once. */
async function downloadChanges(
  api: Pick<ApiClient, 'call'>,
  previousCursor: string | null,
): Promise<Omit<SessionChanges, 'hasMore'>> {
  const sessionsById = new Map<string, Session>();
  const deletedIds: string[] = [];
  let page: SessionChanges | undefined;
  do {
    const cursor: string | undefined = page?.cursor ?? previousCursor ?? undefined;
    page = await api.call(sessionRoutes.listChanges, { query: { cursor, limit: MAX_PAGE_SIZE } });
    page.sessions.forEach(session => sessionsById.set(session.id, session));
    deletedIds.push(...page.deletedIds);
  } while (page.hasMore);
  return { sessions: [...sessionsById.values()], deletedIds, cursor: page.cursor };
}

export function createHistorySync(
  store: HistoryStore,
  queue: OfflineQueue,
  api: Pick<ApiClient, 'call'>,
): HistorySync {
  const runExclusivePull = createMutex();

  function mergeUndeletedSessions(sessions: Session[]): Promise<void> {
    const deletionKeys = listDeletionKeys(queue.getEntries());
    return store.mergeSessions(
      sessions.filter(session => !isQueuedForDeletion(session, deletionKeys)),
    );
  }

  async function applyRemoteDeletions(deletedIds: string[]): Promise<void> {
    if (deletedIds.length === 0) return;
    // `replayQueue` would otherwise restore the session from a queued edit.
    const deletedKeys = new Set(deletedIds.map(buildSessionKey));
    for (const { key } of queue.getEntries()) {
      if (deletedKeys.has(key)) await queue.discard(key);
    }
    await store.removeSessions(({ id }) => deletedKeys.has(buildSessionKey(id)));
  }

  async function pullChanges(): Promise<void> {
    const previousCursor = store.getSyncCursor();
    const { sessions, deletedIds, cursor } = await downloadChanges(api, previousCursor);
    await mergeUndeletedSessions(sessions);
    await applyRemoteDeletions(deletedIds);
    await store.advanceSyncCursor(previousCursor, cursor);
    const wasCursorReset = store.getSyncCursor() !== cursor;
    if (wasCursorReset) await pullChanges();
  }

  return {
    async saveSession(session) {
      if (session.sets.length === 0) throw new RefusalError(sessionRefusals.noSets);
      await queue.enqueue(
        { kind: 'session', key: buildSessionKey(session.id) },
        sessionRoutes.saveSession,
        { params: { id: session.id }, body: session },
      );
      await store.saveSession(session);
    },
    async deleteSession(sessionId) {
      await queue.enqueue(
        { kind: 'session', key: buildSessionKey(sessionId) },
        sessionRoutes.deleteSession,
        { params: { id: sessionId } },
      );
      await store.removeSessions(({ id }) => id === sessionId);
    },
    async importSessions(importId, sessions, onProgress) {
      const importedSessions = sessions.map(session => ({ ...session, importId }));
      let importedCount = 0;
      for (const batch of splitIntoBatches(importedSessions)) {
        await queue.enqueue(
          { kind: 'session', key: `${buildImportKey(importId)}:${importedCount}` },
          sessionRoutes.importSessions,
          { params: { id: importId }, body: { sessions: batch } },
        );
        importedCount += batch.length;
        onProgress(importedCount);
      }
      await store.mergeSessions(importedSessions);
    },
    async undoImport(importId) {
      const importKey = buildImportKey(importId);
      await queue.enqueue({ kind: 'session', key: importKey }, sessionRoutes.undoImport, {
        params: { id: importId },
      });
      for (const { key } of queue.getEntries()) {
        if (key.startsWith(`${importKey}:`)) await queue.discard(key);
      }
      await store.removeSessions(session => session.importId === importId);
    },
    async replayQueue() {
      const deletionKeys = listDeletionKeys(queue.getEntries());
      await mergeUndeletedSessions(listQueuedSessions(queue.getEntries()));
      if (deletionKeys.length > 0) {
        await store.removeSessions(session => isQueuedForDeletion(session, deletionKeys));
      }
    },
    pullChanges: () => runExclusivePull(pullChanges),
  };
}
