import { z } from 'zod';
import { buildPlaceSummary } from '../../../test/app/placeSummary';
import { createMemoryStorage } from '../../../test/app/memoryStorage';
import {
  applyCacheUpdate,
  MAX_CACHED_PLACE_COUNT,
  readCachedPlaces,
  writeCachedPlaces,
} from '../placeCache';
import { createAccountStore } from '../store';

const BROWSED_PLACE_COUNT = 20_000;
const PLACES_PER_RESPONSE = 200;
const TEXT_FORMAT = { version: 1, schema: z.string() };

async function browsePlaces(store) {
  let cachedPlaces = [];
  for (let offset = 0; offset < BROWSED_PLACE_COUNT; offset += PLACES_PER_RESPONSE) {
    const places = Array.from({ length: PLACES_PER_RESPONSE }, (_, index) =>
      buildPlaceSummary(offset + index, { name: '𠮷'.repeat(120) }),
    );
    cachedPlaces = applyCacheUpdate(cachedPlaces, { places });
    await writeCachedPlaces(store, cachedPlaces);
  }
}

test('keeps the most recent places after 20,000, on storage that refuses 2 MB', async () => {
  const store = createAccountStore(createMemoryStorage(), 'athlete');

  await browsePlaces(store);

  const ids = (await readCachedPlaces(store)).map(place => place.id);
  expect(ids).toHaveLength(MAX_CACHED_PLACE_COUNT);
  expect(ids).toContain(buildPlaceSummary(BROWSED_PLACE_COUNT - 1).id);
});

test('a full place cache loses neither the workout nor the queue', async () => {
  const store = createAccountStore(createMemoryStorage({ capacityBytes: 1_500_000 }), 'athlete');
  const queuedWrite = 'q'.repeat(600_000);
  await store.write('workout', TEXT_FORMAT, 'two sets');

  await browsePlaces(store);
  await store.write('queue/1', TEXT_FORMAT, queuedWrite);

  expect(await store.read('workout', TEXT_FORMAT)).toBe('two sets');
  expect(await store.read('queue/1', TEXT_FORMAT)).toBe(queuedWrite);
});

test('evicts a place that a complete response no longer lists', () => {
  const [gonePlace, distantPlace] = [buildPlaceSummary(1), buildPlaceSummary(2)];

  const places = applyCacheUpdate([gonePlace, distantPlace], {
    places: [],
    isCovered: place => place === gonePlace,
  });

  expect(places).toEqual([distantPlace]);
});
