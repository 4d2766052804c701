import { XP_AWARDS } from '@traction/core/xp';
import { compareRows, selectTextRows } from './check';

/** Each query selects a row's key columns, then its value. */
const QUERIES_BY_TABLE = {
  sessions: `select user_id, id, jsonb_path_query_array(sets, '$[*].reps') from sessions`,
  plans: 'select owner_id, id, name from custom_plans',
  savedLoads: 'select user_id, exercise_id, load_kg from saved_loads',
  records: 'select user_id, id, status from records',
  reviews: 'select user_id, place_id, stars from reviews',
  checkIns: 'select user_id, id, place_id from check_ins',
  votes: 'select user_id, place_id, equipment, present from equipment_votes',
  places: 'select created_by, id, status from places where created_by is not null',
  follows: 'select follower_id, followee_id, true from follows',
  attendees: 'select user_id, event_id, true from event_attendees',
  avatars: 'select id, avatar_media_id from users where avatar_media_id is not null',
  activities: `select user_id, ref_id, kind from activities where kind <> 'badge'`,
  xpAwards: 'select user_id, cause, ref_id, amount from xp_awards',
  notifications: `
    select user_id, coalesce(follower_id, place_id, (payload ->> 'recordId')::uuid), payload ->> 'kind'
    from notifications`,
};

/** The rows that the database must hold, built from the replies that the phones received. */
export function createLedger() {
  const tables = Object.fromEntries(Object.keys(QUERIES_BY_TABLE).map(name => [name, new Map()]));
  const setRow = (table, key, value) => tables[table].set(String(key), [...key, value]);
  const deleteRow = (table, key) => tables[table].delete(String(key));

  async function compareTable(pool, table) {
    const expectedRows = [...tables[table].values()].map(String);
    const actualRows = await selectTextRows(pool, QUERIES_BY_TABLE[table]);
    return compareRows(`acknowledged ${table}`, expectedRows, actualRows);
  }

  async function compareXpTotals(pool) {
    const xpByUserId = new Map();
    for (const [userId, , , amount] of tables.xpAwards.values()) {
      xpByUserId.set(userId, (xpByUserId.get(userId) ?? 0) + amount);
    }
    const actualRows = await selectTextRows(pool, 'select id, xp from users where xp > 0');
    return compareRows('recount of XP totals', [...xpByUserId].map(String), actualRows);
  }

  return {
    setRow,
    deleteRow,
    awardXp: ({ id }, cause, refId) => setRow('xpAwards', [id, cause, refId], XP_AWARDS[cause]),
    revokeXp: ({ id }, cause, refId) => deleteRow('xpAwards', [id, cause, refId]),
    compareWithDatabase(pool) {
      const tableChecks = Object.keys(tables).map(table => compareTable(pool, table));
      return Promise.all([...tableChecks, compareXpTotals(pool)]);
    },
  };
}
