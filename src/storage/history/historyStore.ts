import type { Session } from '@traction/core/api/sessions';
import { getSessionMonth } from '@traction/core/history/calendar';
import { canAppendSessions, EMPTY_DIGEST } from '@traction/core/history/digest';
import { createEmitter } from '../../utils/emitter';
import { createMutex } from '../../utils/mutex';
import type { Store } from '../store';
import {
  collectGarbage,
  readDigest,
  readManifest,
  readMonths,
  stageUpdate,
  writeManifest,
  type HistoryUpdate,
  type Manifest,
} from './manifest';
import {
  createSnapshot,
  isNewVersion,
  listLoadedSessions,
  planAppend,
  planRebuild,
  type HistorySnapshot,
} from './snapshot';

/**
 * One account's finished workouts. Opening it reads the digest only; months load on demand.
 * Saving the newest workout touches one month. Any other change recomputes the digest.
 */
export interface HistoryStore {
  getSnapshot(): HistorySnapshot;
  onChange(listener: () => void): () => void;
  loadMonths(months: string[]): Promise<void>;
  loadAllSessions(): Promise<Session[]>;
  /** Saves a session that is new, or whose stored version is loaded. */
  saveSession(session: Session): Promise<void>;
  /** Saves sessions that any month may already hold. The newest `updatedAt` wins. */
  mergeSessions(sessions: Session[]): Promise<void>;
  removeSessions(isRemoved: (session: Session) => boolean): Promise<void>;
  getSyncCursor(): string | null;
  /** Does nothing when the cursor is no longer `expectedCursor`. */
  advanceSyncCursor(expectedCursor: string | null, nextCursor: string): Promise<void>;
}

export async function openHistoryStore(store: Store): Promise<HistoryStore> {
  const runExclusive = createMutex();
  const changes = createEmitter();
  let manifest = await readManifest(store);
  const storedDigest = await readDigest(store, manifest);
  let snapshot = createSnapshot(storedDigest ?? EMPTY_DIGEST, {});

  async function commitManifest(nextManifest: Manifest): Promise<void> {
    await writeManifest(store, nextManifest);
    manifest = nextManifest;
  }

  function publishUpdate({ digest, changedMonths }: HistoryUpdate): void {
    snapshot = createSnapshot(digest, { ...snapshot.loadedMonths, ...changedMonths });
    changes.emit();
  }

  async function commitUpdate(update: HistoryUpdate): Promise<void> {
    await commitManifest(await stageUpdate(store, manifest, update));
    publishUpdate(update);
    await collectGarbage(store, manifest);
  }

  async function loadMonths(months: string[]): Promise<void> {
    const missingMonths = [...new Set(months)].filter(month => !snapshot.loadedMonths[month]);
    if (missingMonths.length === 0) return;
    const { monthEntries, isComplete } = await readMonths(store, manifest, missingMonths);
    // Without a cursor, the next sync downloads the unreadable sessions again.
    if (!isComplete) await commitManifest({ ...manifest, syncCursor: null });
    publishUpdate({ digest: snapshot.digest, changedMonths: monthEntries });
  }

  async function loadAllSessions(): Promise<Session[]> {
    await loadMonths(Object.keys(manifest.monthChunkKeys));
    return listLoadedSessions(snapshot);
  }

  async function upsertSessions(candidates: Session[]): Promise<void> {
    const sessions = candidates.filter(session => isNewVersion(snapshot, session));
    if (sessions.length === 0) return;
    const areAllNew = sessions.every(({ id }) => !snapshot.entriesById.has(id));
    if (areAllNew && canAppendSessions(snapshot.digest, sessions)) {
      await commitUpdate(planAppend(snapshot, sessions));
      return;
    }
    const replacedIds = new Set(sessions.map(({ id }) => id));
    const otherSessions = (await loadAllSessions()).filter(({ id }) => !replacedIds.has(id));
    await commitUpdate(planRebuild(snapshot, [...otherSessions, ...sessions]));
  }

  async function saveSession(session: Session): Promise<void> {
    await loadMonths([getSessionMonth(session)]);
    await upsertSessions([session]);
  }

  async function mergeSessions(sessions: Session[]): Promise<void> {
    await loadMonths(sessions.map(getSessionMonth));
    if (!sessions.some(session => isNewVersion(snapshot, session))) return;
    // An edit may have moved a session from another month.
    await loadAllSessions();
    await upsertSessions(sessions);
  }

  async function removeSessions(isRemoved: (session: Session) => boolean): Promise<void> {
    const sessions = await loadAllSessions();
    const keptSessions = sessions.filter(session => !isRemoved(session));
    if (keptSessions.length < sessions.length)
      await commitUpdate(planRebuild(snapshot, keptSessions));
  }

  if (storedDigest === null) {
    const sessions = await loadAllSessions();
    await commitUpdate(planRebuild(snapshot, sessions));
  }

  return {
    getSnapshot: () => snapshot,
    onChange: changes.subscribe,
    loadMonths: months => runExclusive(() => loadMonths(months)),
    loadAllSessions: () => runExclusive(loadAllSessions),
    saveSession: session => runExclusive(() => saveSession(session)),
    mergeSessions: sessions => runExclusive(() => mergeSessions(sessions)),
    removeSessions: isRemoved => runExclusive(() => removeSessions(isRemoved)),
    getSyncCursor: () => manifest.syncCursor,
    advanceSyncCursor: (expectedCursor, syncCursor) =>
      runExclusive(async () => {
        if (manifest.syncCursor !== expectedCursor || syncCursor === expectedCursor) return;
        await commitManifest({ ...manifest, syncCursor });
      }),
  };
}
