import { PUSH_TOPICS, type PushSettings } from '@traction/core/api/notifications';
import type { Database } from '../database/connection';

const DEFAULT_SETTINGS: PushSettings = {
  records: true,
  followers: true,
  events: true,
  contributions: true,
};

export async function getPushSettings(db: Database, userId: string): Promise<PushSettings> {
  const settings = await db
    .selectFrom('pushSettings')
    .select(PUSH_TOPICS)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return settings ?? DEFAULT_SETTINGS;
}

export function updatePushSettings(
  db: Database,
  userId: string,
  changes: Partial<PushSettings>,
): Promise<PushSettings> {
  const columns = { userId, ...changes };
  return db
    .insertInto('pushSettings')
    .values(columns)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(columns))
    .returning(PUSH_TOPICS)
    .executeTakeFirstOrThrow();
}
