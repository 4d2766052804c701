import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { mapRoutes } from '@traction/core/api/map';
import { placeRoutes } from '@traction/core/api/places';
import { skillRoutes } from '@traction/core/api/skills';
import { findSkill } from '@traction/core/skills/index';
import { createDevClient } from '../../dev/server/apiClient';
import { listAllItems } from '../support/community';
import { compareRows, selectTextRows } from './check';
import { SKILL_IDS } from './writes/training';

const FRANCE_BBOX = [-5, 41, 10, 52];
const CLUSTER_ZOOMS = [2, 4, 6];

const SHOWN_EQUIPMENT = `array(
  select equipment::text from equipment_votes where place_id = places.id
  group by equipment_votes.equipment having count(*) >= 2 and avg(present::integer) > 0.5
  order by equipment_votes.equipment
)`;

const SKILL_BESTS = `
  select distinct on (skill_id, user_id) * from records where status = 'validated'
  order by skill_id, user_id, value desc, created_at, id`;

const SKILL_RANKS = `
  select skill_id, row_number() over (partition by skill_id order by value desc, created_at, id),
    user_id, value
  from (${SKILL_BESTS}) as bests`;

/** Runs `listRows` on each item in turn, and returns all the rows as text. */
async function collectRows(items, listRows) {
  const rows = [];
  for (const item of items) rows.push(...(await listRows(item)).map(String));
  return rows;
}

async function recountPlaces(pool, clients) {
  const expectedRows = await selectTextRows(
    pool,
    `select places.id, count(reviews), coalesce(sum(stars)::float8 / count(reviews), 0),
      (select count(distinct user_id) >= 2 from check_ins where place_id = places.id),
      ${SHOWN_EQUIPMENT}
    from places left join reviews on reviews.place_id = places.id
    where status = 'approved' group by places.id`,
  );
  const actualRows = await collectRows(expectedRows.entries(), async ([index, row]) => {
    const [id] = row.split(',');
    const client = clients[index % clients.length];
    const place = await client.call(placeRoutes.getPlace, { params: { id } });
    return [[id, place.ratingCount, place.ratingAvg, place.isVerified, place.equipment]];
  });
  return compareRows('recount of ratings, equipment and verification', expectedRows, actualRows);
}

async function recountClusters(pool, [client]) {
  const queries = CLUSTER_ZOOMS.flatMap(zoom =>
    [[], ['bars'], ['rings'], ['bars', 'dips']].map(equipment => ({ zoom, equipment })),
  );
  const expectedRows = await collectRows(queries, async ({ zoom, equipment }) => {
    const text = `select count(*) from places where status = 'approved' and ${SHOWN_EQUIPMENT} @> $1`;
    return [[zoom, equipment, await selectTextRows(pool, text, [equipment])]];
  });
  const actualRows = await collectRows(queries, async ({ zoom, equipment }) => {
    const query = { bbox: FRANCE_BBOX, zoom, equipment };
    const { places, clusters } = await client.call(mapRoutes.getViewport, { query });
    return [[zoom, equipment, clusters.reduce((total, { count }) => total + count, places.length)]];
  });
  return compareRows('recount of clusters, by zoom and filter', expectedRows, actualRows);
}

async function recountSkillBoards(pool, [client]) {
  const actualRows = await collectRows(SKILL_IDS, async id => {
    const entries = await listAllItems(client, skillRoutes.getSkillBoard, { params: { id } });
    return entries.map(({ rank, userId, value }) => [id, rank, userId, value]);
  });
  return compareRows(
    'recount of skill boards',
    await selectTextRows(pool, SKILL_RANKS),
    actualRows,
  );
}

/** An athlete's own rank comes from stored counts, unlike the ranks of a page. */
async function recountOwnRanks(pool, clients) {
  const requests = clients.flatMap(client => SKILL_IDS.map(id => [client, id]));
  const actualRows = await collectRows(requests, async ([client, id]) => {
    const input = { params: { id }, query: { limit: 1 } };
    const { ownEntry } = await client.call(skillRoutes.getSkillBoard, input);
    return ownEntry ? [[id, ownEntry.rank, ownEntry.userId, ownEntry.value]] : [];
  });
  return compareRows('recount of own ranks', await selectTextRows(pool, SKILL_RANKS), actualRows);
}

async function recountCategoryBoards(pool, [client]) {
  const expectedRows = await selectTextRows(
    pool,
    `select category, user_id, sum(tier_points) from (${SKILL_BESTS}) as bests
    where tier_points > 0 group by category, user_id`,
  );
  const categories = new Set(SKILL_IDS.map(id => findSkill(id).category));
  const actualRows = await collectRows(categories, async category => {
    const params = { category };
    const entries = await listAllItems(client, skillRoutes.getCategoryBoard, { params });
    return entries.map(({ userId, value }) => [category, userId, value]);
  });
  return compareRows('recount of category boards', expectedRows, actualRows);
}

async function recountFollowsAndSeats(pool) {
  const expectedRows = await selectTextRows(
    pool,
    `select id, (select count(*) from follows where followee_id = users.id) from users
    union all
    select id, (select count(*) from event_attendees where event_id = events.id) from events`,
  );
  const actualRows = await selectTextRows(
    pool,
    'select id, follower_count from users union all select id, attendee_count from events',
  );
  return compareRows('recount of followers and attendees', expectedRows, actualRows);
}

/** Compares what the API derives from stored counts with plain SQL over the source rows. */
export async function runRecounts(pool, serverUrl, athletes) {
  const clients = athletes.map(({ token }) => createDevClient(serverUrl, token));
  const recounts = [
    recountPlaces,
    recountClusters,
    recountSkillBoards,
    recountOwnRanks,
    recountCategoryBoards,
    recountFollowsAndSeats,
  ];
  return Promise.all(recounts.map(recount => recount(pool, clients)));
}

export async function comparePhotoFiles(pool, mediaDirectory) {
  const expectedRows = await selectTextRows(
    pool,
    `select id, unnest('{full.jpg,thumbnail.jpg}'::text[]) from media where kind = 'photo'`,
  );
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  const actualRows = entries
    .filter(entry => entry.isFile())
    .map(({ parentPath, name }) => String([basename(parentPath), name]));
  return compareRows('photo files match their rows', expectedRows, actualRows);
}
