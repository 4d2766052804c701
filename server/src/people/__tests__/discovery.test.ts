import { peopleRoutes } from '@traction/core/api/people';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  blockAthlete,
  createAthletePair,
  followAthlete,
  getIds,
  insertActivity,
} from '../../../../test/support/community';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

describe('search', () => {
  let viewer;

  beforeAll(async () => {
    viewer = await server.createAthlete();
    for (const displayName of [
      'Chloé Lefèvre',
      'Jean-Noël',
      '李小龙',
      'Mariana',
      'Anabel',
      'Ana',
    ]) {
      await server.createAthlete({ displayName });
    }
  });

  async function searchNames(text: string): Promise<string[]> {
    const { items } = await viewer.call(peopleRoutes.searchAthletes, { query: { q: text } });
    return items.map(person => person.displayName);
  }

  test.each([
    ['chloe', 'Chloé Lefèvre'],
    ['LEFEVRE ch', 'Chloé Lefèvre'],
    ['jean noel', 'Jean-Noël'],
    ['李', '李小龙'],
  ])('%s finds %s', async (text, expectedName) => {
    expect(await searchNames(text)).toEqual([expectedName]);
  });

  test('ranks an exact match, then a prefix, then a substring', async () => {
    expect(await searchNames('ana')).toEqual(['Ana', 'Anabel', 'Mariana']);
  });

  test('a LIKE wildcard matches nobody', async () => {
    expect(await searchNames('%_')).toEqual([]);
  });

  test('hides an athlete who has blocked the caller', async () => {
    await blockAthlete(await server.createAthlete({ displayName: 'Zinedine' }), viewer);

    expect(await searchNames('zinedine')).toEqual([]);
  });
});

describe('suggestions', () => {
  async function listSuggestions(viewer) {
    return (await viewer.call(peopleRoutes.listSuggestions)).items;
  }

  test('a follower comes first', async () => {
    const { author, viewer } = await createAthletePair(server, 'followee');

    expect((await listSuggestions(viewer))[0]).toMatchObject({ id: author.id, reason: 'follower' });
  });

  test("a friend's followee comes before strangers", async () => {
    const { author, viewer } = await createAthletePair(server, 'follower');
    const athlete = await server.createAthlete();
    await followAthlete(author, athlete);

    expect((await listSuggestions(viewer))[0]).toMatchObject({
      id: athlete.id,
      reason: 'friendOfFriend',
    });
  });

  test.each(['author', 'viewer'])(
    'the %s of a mutual pair is not suggested to the viewer',
    async role => {
      const pair = await createAthletePair(server, 'mutual');

      expect(getIds(await listSuggestions(pair.viewer))).not.toContain(pair[role].id);
    },
  );

  test('a check-in does not mark an athlete as active', async () => {
    const { author, viewer } = await createAthletePair(server, 'stranger');
    await insertActivity(server, author, { kind: 'checkin' });

    expect((await listSuggestions(viewer)).map(({ reason }) => reason)).not.toContain('active');
  });
});
