import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import type { DB } from '../database/schema';
import { buildSignedMediaUrl } from '../media/urls';
import { getUser } from '../users/profile';

type ExportedTables = {
  [Table in keyof DB]?: { owner: keyof DB[Table] & string; secrets?: (keyof DB[Table] & string)[] };
};

/** The column that ties each table to an athlete, and the columns that stay on the server. */
export const EXPORTED_TABLES: ExportedTables = {
  activities: { owner: 'userId' },
  badges: { owner: 'earnedBy' },
  blocks: { owner: 'blockerId' },
  checkIns: { owner: 'userId' },
  contentReports: { owner: 'reporterId', secrets: ['authorId', 'excerpt', 'mediaId'] },
  corrections: { owner: 'userId' },
  customExercises: { owner: 'ownerId' },
  customPlans: { owner: 'ownerId' },
  equipmentVotes: { owner: 'userId' },
  eventAttendees: { owner: 'userId' },
  events: { owner: 'organizerId' },
  favorites: { owner: 'userId' },
  follows: { owner: 'followerId' },
  identities: { owner: 'userId', secrets: ['refreshToken'] },
  notifications: { owner: 'userId' },
  photos: { owner: 'userId' },
  places: { owner: 'createdBy' },
  planSelections: { owner: 'userId' },
  pushSettings: { owner: 'userId' },
  reactions: { owner: 'userId' },
  records: { owner: 'userId' },
  reports: { owner: 'userId' },
  reviews: { owner: 'userId' },
  savedLoads: { owner: 'userId' },
  seatAlerts: { owner: 'userId' },
  sessions: { owner: 'userId' },
  storePurchases: { owner: 'userId', secrets: ['purchaseId', 'subscriptionId'] },
  xpAwards: { owner: 'userId' },
};

async function selectOwnRows(
  db: Database,
  userId: string,
  table: string,
  { owner, secrets = [] }: { owner: string; secrets?: string[] },
): Promise<object[]> {
  const { rows } =
    await sql<object>`select * from ${sql.table(table)} where ${sql.ref(owner)} = ${userId}`.execute(
      db,
    );
  return rows.map(row =>
    Object.fromEntries(Object.entries(row).filter(([column]) => !secrets.includes(column))),
  );
}

async function listOwnMedia({ db, settings }: Context, userId: string): Promise<object[]> {
  const rows = await db
    .selectFrom('media')
    .select(['id', 'kind', 'createdAt'])
    .where('userId', '=', userId)
    .execute();
  return rows.map(row => ({
    ...row,
    url: buildSignedMediaUrl(settings, row.id, row.kind === 'video' ? 'video.mp4' : 'full.jpg'),
  }));
}

export async function exportAccount(
  context: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const { db, settings } = context;
  const data: Record<string, unknown> = {
    exportedAt: new Date().toISOString(),
    user: await getUser(db, settings, userId),
    media: await listOwnMedia(context, userId),
  };
  for (const [table, columns] of Object.entries(EXPORTED_TABLES)) {
    data[table] = await selectOwnRows(db, userId, table, columns);
  }
  return data;
}
