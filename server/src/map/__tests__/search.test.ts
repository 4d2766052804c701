import { mapRoutes } from '@traction/core/api/map';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer({ hasGazetteer: true });
let athlete;

beforeAll(async () => {
  athlete = await server.createAthlete({ locale: 'fr' });
});
beforeEach(() => server.db.deleteFrom('places').execute());

function searchMap(q, position = {}, client = athlete) {
  return client.call(mapRoutes.search, { query: { q, ...position } });
}

test.each([
  ['lyon', 'Lyon', 'FR'],
  ['belabre', 'Bélâbre', 'FR'],
  ['nimes', 'Nîmes', 'FR'],
  ['villeneuve d ascq', "Villeneuve-d'Ascq", 'FR'],
  ['Villeneuve-d’Ascq', "Villeneuve-d'Ascq", 'FR'],
  ['villeneuve dascq', "Villeneuve-d'Ascq", 'FR'],
  ['vandoeuvre', 'Vandœuvre-lès-Nancy', 'FR'],
  ['St-Etienne', 'Saint-Étienne', 'FR'],
  ['ste maxime', 'Sainte-Maxime', 'FR'],
  ['chalon s/ saone', 'Chalon-sur-Saône', 'FR'],
  ['stras', 'Strasbourg', 'FR'],
  ['marsielle', 'Marseille', 'FR'],
  ['toulouze', 'Toulouse', 'FR'],
  ['carcasone', 'Carcassonne', 'FR'],
  ['londres', 'Londres', 'GB'],
  ['la haye', 'La Haye', 'NL'],
])('finds the town "%s" first as %s', async (text, name, country) => {
  expect((await searchMap(text)).towns[0]).toMatchObject({ name, country });
});

test('names the country in the caller’s language', async () => {
  expect((await searchMap('neuss')).towns[0].region).toBe('Allemagne');
});

test('prefers the nearer of two towns with the same name', async () => {
  const { towns } = await searchMap('saint denis', { lat: -21, lon: 55.5 });

  expect(towns[0].country).toBe('RE');
});

test.each([
  'coeur',
  'SQUARE DU SACRE',
  'sacre square',
  'sq sacr',
  'suqare du sacre',
  'square paris',
])('finds a place by "%s"', async text => {
  const { id } = await server.insertPlace({ name: 'Square du Sacré-Cœur' });

  expect((await searchMap(text)).places).toMatchObject([{ id }]);
});

test('finds an unnamed place by the label that the app shows', async () => {
  const { id } = await server.insertPlace({ name: '', town: 'Lyon' });

  expect((await searchMap('Workout park · Lyon')).places).toMatchObject([{ id }]);
});

test('finds a place by its new name after a rename', async () => {
  await server.insertPlace({ name: 'Zorblatt' });
  await server.db.updateTable('places').set({ name: 'Quuxarium' }).execute();

  expect((await searchMap('quuxa')).places).toHaveLength(1);
});

test('puts the nearest of many places with one name first', async () => {
  await sql`
    insert into places (type, name, lat, lon, status)
    select 'gym', 'Chain Gym', 43 + n * 0.01, 3, 'approved' from generate_series(1, 500) n`.execute(
    server.db,
  );

  const { places } = await searchMap('chain gym', { lat: 47.5, lon: 3 });

  expect(places[0].lat).toBe(47.5);
});

test('finds a pending place only for its submitter', async () => {
  await server.insertPlace({ name: 'Zorblatt', status: 'pending', createdBy: athlete.id });

  expect((await searchMap('zorbla')).places).toHaveLength(1);
  expect((await searchMap('zorbla', {}, await server.createAthlete())).places).toEqual([]);
});

test('answers any text without an error', async () => {
  const unit = fc.oneof(
    fc.constantFrom(..."ab '\\&|!:*()<->’＼＇"),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 20 }), async text => {
      const { status } = await athlete.send(mapRoutes.search, { query: { q: `x${text}` } });

      expect(status).toBe(200);
    }),
  );
});
