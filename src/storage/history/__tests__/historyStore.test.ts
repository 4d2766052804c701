import { shiftDay } from '@traction/core/history/calendar';
import { createMemoryStorage } from '../../../../test/app/memoryStorage';
import { buildSession, buildSet, buildSets, editSession } from '../../../../test/support/sessions';
import { createAccountStore } from '../../store';
import { openHistoryStore } from '../historyStore';

function openStore(storage) {
  return openHistoryStore(createAccountStore(storage, 'athlete'));
}

/** One workout every two days, ending on 15 March 2026. */
function buildHistory(sessionCount) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession({ startedAt: shiftDay('2026-03-15', -2 * index) }),
  );
}

async function createStorage(sessions) {
  const storage = createMemoryStorage();
  await (await openStore(storage)).mergeSessions(sessions);
  return storage;
}

function corruptValue(storage, marker) {
  const [key] = [...storage.items].find(([, value]) => value.includes(marker));
  storage.items.set(key, '{corrupt');
}

test('launch, opening a month and saving read as many values with five years as with one week', async () => {
  async function countReads(sessionCount) {
    const storage = await createStorage(buildHistory(sessionCount));
    const getItem = jest.spyOn(storage, 'getItem');
    const store = await openStore(storage);
    await store.loadMonths(['2026-03']);
    const session = buildSession({ startedAt: '2026-03-17' });
    await store.saveSession(session);
    await store.mergeSessions([{ ...session }]);
    return getItem.mock.calls.length;
  }

  expect(await countReads(913)).toBe(await countReads(3));
});

test('a month of over 2 MB is split into values far under the limit', async () => {
  const sessions = Array.from({ length: 100 }, () =>
    buildSession({ sets: Array(500).fill(buildSet()) }),
  );

  const storage = await createStorage(sessions);

  expect(Math.max(...[...storage.items.values()].map(value => value.length))).toBeLessThan(300_000);
  expect(await (await openStore(storage)).loadAllSessions()).toHaveLength(100);
});

test('an edit leaves no replaced chunk behind', async () => {
  const [session] = buildHistory(1);
  const storage = await createStorage([session]);
  const keyCount = storage.items.size;

  await (await openStore(storage)).saveSession(editSession(session, { title: 'Edited' }));

  expect(storage.items.size).toBe(keyCount);
});

test('an edit from another phone moves a workout out of a month that is not loaded', async () => {
  const [session] = buildHistory(1);
  const store = await openStore(await createStorage([session]));

  await store.mergeSessions([buildSession({ id: session.id, startedAt: '2026-05-02' })]);

  expect(Object.keys(store.getSnapshot().digest.months)).toEqual(['2026-05']);
});

test('an older version does not replace the stored one', async () => {
  const session = buildSession();
  const store = await openStore(await createStorage([editSession(session, { title: 'Edited' })]));

  await store.mergeSessions([session]);

  expect(await store.loadAllSessions()).toMatchObject([{ title: 'Edited' }]);
});

test('deleting a mistyped workout restores the earlier best', async () => {
  const mistyped = buildSession({ startedAt: '2026-04-01', sets: buildSets('pull-up', [80]) });
  const store = await openStore(await createStorage([buildSession(), mistyped]));

  await store.removeSessions(({ id }) => id === mistyped.id);

  expect(store.getSnapshot().digest.exercises['pull-up'].bestSets).toMatchObject([{ reps: 8 }]);
});

test('an unreadable digest is rebuilt from the sessions', async () => {
  const storage = await createStorage(buildHistory(20));
  corruptValue(storage, 'sustainedValues');

  const store = await openStore(storage);

  expect(store.getSnapshot().digest.exercises['pull-up'].workoutCount).toBe(20);
});

test('an unreadable month is quarantined, and resets the sync cursor', async () => {
  const storage = await createStorage(buildHistory(1));
  corruptValue(storage, 'bestSetIndexes');
  const store = await openStore(storage);
  await store.advanceSyncCursor(null, 'cursor');

  await store.loadMonths(['2026-03']);

  expect(store.getSyncCursor()).toBeNull();
  expect([...storage.items]).toContainEqual([expect.stringContaining('quarantine/'), '{corrupt']);
});

test('a failed write leaves the snapshot unchanged', async () => {
  const store = await openStore(createMemoryStorage({ capacityBytes: 100 }));

  await expect(store.saveSession(buildSession())).rejects.toThrow('Storage full');

  expect(store.getSnapshot().digest.months).toEqual({});
});
