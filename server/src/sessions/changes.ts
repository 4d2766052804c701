import { idSchema } from '@traction/core/api/fields';
import type { PageQuery } from '@traction/core/api/page';
import type { SessionChanges } from '@traction/core/api/sessions';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import { decodeCursor, encodeCursor } from '../database/pagination';
import { toSession, type SessionRow } from './sessionRow';

const changeCursorSchema = z.tuple([z.int(), idSchema]);
const FIRST_KEY = [-1, '00000000-0000-0000-0000-000000000000'];

/** The session columns are null when `isDeleted` is true. */
type ChangeRow = SessionRow & { changeId: string; changeRevision: number; isDeleted: boolean };

/** One statement reads both tables, so that they come from the same snapshot. */
export async function listChanges(
  db: Database,
  { userId }: Caller,
  { cursor, limit }: PageQuery,
): Promise<SessionChanges> {
  const [revision, id] = decodeCursor(changeCursorSchema, cursor) ?? FIRST_KEY;
  const afterCursor = sql`
    where user_id = ${userId} and (revision, id) > (${revision}, ${id})
    order by revision, id
    limit ${limit + 1}
  `;
  const { rows } = await sql<ChangeRow>`
    select sessions.*, changes.id as change_id, changes.revision as change_revision, is_deleted
    from (
      (select id, revision, false as is_deleted from sessions ${afterCursor})
      union all
      (select id, revision, true from deleted_sessions ${afterCursor})
    ) as changes
    left join sessions on sessions.id = changes.id and not is_deleted
    order by changes.revision, changes.id
    limit ${limit + 1}
  `.execute(db);

  const changes = rows.slice(0, limit);
  const lastChange = changes.at(-1);
  return {
    sessions: changes.filter(change => !change.isDeleted).map(toSession),
    deletedIds: changes.filter(change => change.isDeleted).map(change => change.changeId),
    cursor: encodeCursor(
      lastChange ? [lastChange.changeRevision, lastChange.changeId] : [revision, id],
    ),
    hasMore: rows.length > limit,
  };
}
