import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import type { Listener } from '../database/listener';
import { defineStatement } from '../database/statement';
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

const selectViewer = defineStatement<[tokenHash: string], Viewer>(
  'select_viewer',
  `select token_hash as "tokenHash", user_id as "userId", role, locale,
    pro_expires_at as "proExpiresAt", suspension_reason as "suspensionReason"
  from auth_tokens left join users on users.id = user_id
  where token_hash = $1`,
);

export function createCallerCache(pool: Pool, listener: Listener): CallerCache {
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
    const [viewer] = await selectViewer(pool, [tokenHash]);
    // An eviction during the query may concern this row, which would then be stale.
    if (viewer && evictionCount === evictionCountBeforeQuery) cacheViewer(viewer);
    return viewer ?? null;
  }

  listener.subscribe({ channel: 'caller_changed', onMessage: evictUser, onConnect: evictAll });
  return { findViewer, evictUser };
}
