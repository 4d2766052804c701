import { z } from 'zod';
import { createMemoryStorage } from '../../../test/app/memoryStorage';
import { CACHE_KEY_PREFIX, createAccountStore } from '../store';

const TEXT_FORMAT = { version: 1, schema: z.string() };

test("one account cannot read another's value", async () => {
  const storage = createMemoryStorage();
  await createAccountStore(storage, 'first').write('note', TEXT_FORMAT, 'private');

  expect(await createAccountStore(storage, 'second').read('note', TEXT_FORMAT)).toBeNull();
});

test.each([
  ['malformed JSON', '{"version":1,"da'],
  ['another shape', '{"version":1,"data":7}'],
  ['a later version', '{"version":2,"data":"text"}'],
])('a value with %s survives the next write', async (_name, storedText) => {
  const storage = createMemoryStorage({ items: new Map([['account/id/note', storedText]]) });
  const store = createAccountStore(storage, 'id');

  await store.read('note', TEXT_FORMAT);
  await store.write('note', TEXT_FORMAT, 'replacement');

  expect([...storage.items.values()]).toContain(storedText);
});

test('a value with an earlier version is migrated', async () => {
  const store = createAccountStore(createMemoryStorage(), 'id');
  await store.write('note', TEXT_FORMAT, '12');

  expect(await store.read('note', { version: 2, schema: z.number(), migrate: Number })).toBe(12);
});

test('caches are evicted when a write finds the storage full', async () => {
  const store = createAccountStore(createMemoryStorage({ capacityBytes: 1000 }), 'id');
  await store.write(`${CACHE_KEY_PREFIX}places`, TEXT_FORMAT, 'x'.repeat(900));

  await store.write('workout', TEXT_FORMAT, 'y'.repeat(500));

  expect(await store.listKeys('')).toEqual(['workout']);
});

test('a destroyed store ignores a late write', async () => {
  const storage = createMemoryStorage();
  const store = createAccountStore(storage, 'id');

  await store.destroy();
  await store.write('note', TEXT_FORMAT, 'late');

  expect(storage.items.size).toBe(0);
});
