import { beforeAll, describe, expect, it } from 'vitest';
import { EXPORTED_TABLES } from '../../server/src/accounts/export';
import { setUpTestServer } from '../support/setUpTestServer';
import { ALLOWED, getRouteName, PERSONAS, sendAsPersona } from './access/rule';
import { ACCESS_RULES } from './access/rules';
import { createScene, PRIVATE_TEXTS } from './access/scene';

const server = setUpTestServer();

const READ_RULES = ACCESS_RULES.filter(rule => rule.isRead);
const WRITE_RULES = ACCESS_RULES.filter(rule => !rule.isRead);

function toCases(rules) {
  return rules.map(rule => [rule.title, rule]);
}

async function getOutcome(scene, rule, persona) {
  const { status } = await sendAsPersona(scene, rule, persona);
  return status < 300 ? ALLOWED : status;
}

it('has a rule for every route, and a route for every rule', () => {
  const ruleNames = new Set(ACCESS_RULES.map(rule => rule.routeName));
  expect([...ruleNames].sort()).toEqual(server.routes.map(getRouteName).sort());
});

describe('reads', () => {
  const scene = createScene(server);
  const repliesByPersona = {};
  let fixtures;

  beforeAll(async () => {
    fixtures = await scene.getAll();
    for (const persona of PERSONAS) {
      repliesByPersona[persona] = '';
      for (const rule of READ_RULES) {
        repliesByPersona[persona] += (await sendAsPersona(scene, rule, persona)).text;
      }
    }
  });

  /** Lists the personas who received `text` from any route. */
  function listReaders(text) {
    return PERSONAS.filter(persona => repliesByPersona[persona].includes(text));
  }

  it.each(toCases(READ_RULES))('%s answers each persona by its rule', async (_title, rule) => {
    const outcomes = {};
    for (const persona of PERSONAS) outcomes[persona] = await getOutcome(scene, rule, persona);
    expect(outcomes).toEqual(rule.audience);
  });

  it.each([
    ['pendingPlaceName', ['owner', 'moderator']],
    ['reportNote', ['owner', 'moderator']],
    ['correctionNote', ['owner', 'moderator']],
    ['contentReportNote', ['moderator']],
    ['sessionTitle', ['owner']],
    ['exerciseName', ['owner']],
    ['planName', ['owner']],
  ])('sends the %s only to %j', (name, expectedReaders) => {
    expect(listReaders(PRIVATE_TEXTS[name])).toEqual(expectedReaders);
  });

  it.each([
    ['pendingPlace', ['owner', 'moderator']],
    ['pendingPhotoMedia', ['owner', 'moderator']],
    ['pendingRecord', ['owner', 'moderator']],
    ['checkIn', ['owner']],
    ['exercise', ['owner']],
  ])('sends the id of the %s only to %j', (name, expectedReaders) => {
    expect(listReaders(fixtures[name].id)).toEqual(expectedReaders);
  });

  it('sends an authId only to its athlete', () => {
    expect(listReaders(fixtures.owner.authId)).toEqual(['owner']);
  });

  it.each(['id', 'displayName'])('hides the owner’s %s from a blocked athlete', field => {
    expect(listReaders(fixtures.owner[field])).toEqual(['stranger', 'owner', 'moderator']);
  });

  it.each(['anonymous', 'guest'])('sends no athlete’s name or id to %s', async persona => {
    const users = await server.db.selectFrom('users').select(['id', 'displayName']).execute();
    const values = users.flatMap(user => [user.id, user.displayName]);
    expect(values.filter(value => repliesByPersona[persona].includes(value))).toEqual([]);
  });
});

describe('writes', () => {
  // Other athletes' writes change the owner's rows in these tables by design.
  const SHARED_TABLES = ['activities', 'badges', 'blocks', 'events', 'notifications', 'places'];

  function selectOwnRows({ id }) {
    const tables = Object.keys(EXPORTED_TABLES).filter(table => !SHARED_TABLES.includes(table));
    return Promise.all(
      tables.map(table =>
        server.db
          .selectFrom(table)
          .selectAll()
          .where(EXPORTED_TABLES[table].owner, '=', id)
          .execute(),
      ),
    );
  }

  it.each(toCases(WRITE_RULES))('%s answers each persona by its rule', async (_title, rule) => {
    let scene = createScene(server);
    const outcomes = {};
    for (const persona of PERSONAS) {
      outcomes[persona] = await getOutcome(scene, rule, persona);
      // The owner may have deleted the resource.
      if (outcomes.owner === ALLOWED) scene = createScene(server);
    }
    expect(outcomes).toEqual(rule.audience);
  });

  it.each(toCases(WRITE_RULES))(
    '%s by another athlete leaves the owner’s rows unchanged',
    async (_title, rule) => {
      const scene = createScene(server);
      await rule.buildInput(scene, 'blocked');
      const expectedRows = await selectOwnRows(await scene.get('owner'));

      await sendAsPersona(scene, rule, 'stranger');
      await sendAsPersona(scene, rule, 'blocked');

      expect(await selectOwnRows(await scene.get('owner'))).toEqual(expectedRows);
    },
  );
});
