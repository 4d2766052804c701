import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import type { Listener } from '../database/listener';
import type { Viewer } from './caller';
import { hashToken } from './tokens';

const MAX_CACHED_TOKENS = 50_000;

/**
 * Saves the token query on most requests. Database triggers evict a changed user from every
 * process, and the cache is bypassed whenever those messages might be late.
 */
export interface CallerCache {
  findViewer(token: string): Promise<Viewer | null>;
  /** Evicts from this process at once, so that the user's next request sees their own change. */
  evictUser(userId: string): void;
}

function selectViewer(db: Database, tokenHash: string): Promise<Viewer | undefined> {
  return db
    .selectFrom('authTokens')
    .leftJoin('users', 'users.id', 'authTokens.userId')
    .select(['tokenHash', 'userId', 'role', 'locale', 'proExpiresAt', 'suspensionReason'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export function createCallerCache(db: Database, listener: Listener): CallerCache {
  const tokenHashesByUser = new Map<string | null, Set<string>>();
  const viewers = new LRUCache<string, Viewer>({
    max: MAX_CACHED_TOKENS,
    dispose({ userId }, tokenHash) {
      const tokenHashes = tokenHashesByUser.get(userId);
      tokenHashes?.delete(tokenHash);
      if (tokenHashes?.size === 0) tokenHashesByUser.delete(userId);
    },
  });
  let evictionCount = 0;

  function cacheViewer(viewer: Viewer): void {
    viewers.set(viewer.tokenHash, viewer);
    const tokenHashes = tokenHashesByUser.get(viewer.userId) ?? new Set();
    tokenHashesByUser.set(viewer.userId, tokenHashes.add(viewer.tokenHash));
  }

  function evictUser(userId: string): void {
    evictionCount++;
    for (const tokenHash of tokenHashesByUser.get(userId) ?? []) viewers.delete(tokenHash);
  }

  function evictAll(): void {
    evictionCount++;
    viewers.clear();
  }

  async function findViewer(token: string): Promise<Viewer | null> {
    const tokenHash = hashToken(token);
    const cachedViewer = listener.isCurrent() ? viewers.get(tokenHash) : undefined;
    if (cachedViewer) return cachedViewer;

    const evictionCountBeforeQuery = evictionCount;
    const viewer = await selectViewer(db, tokenHash);
    // An eviction during the query may concern this row, which would then be stale.
    if (viewer && evictionCount === evictionCountBeforeQuery) cacheViewer(viewer);
    return viewer ?? null;
  }

  listener.subscribe({ channel: 'caller_changed', onMessage: evictUser, onConnect: evictAll });
  return { findViewer, evictUser };
}
