import { createMemoryStorage } from '../../../test/app/memoryStorage';
import { ApiError, NetworkError } from '../../api/errors';
import { openOfflineQueue } from '../offlineQueue';
import { createAccountStore } from '../store';

const ROUTE = { method: 'PUT', path: '/notes' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openQueue(sendRequest, storage = createMemoryStorage()) {
  const queue = await openOfflineQueue(createAccountStore(storage, 'id'), sendRequest);
  const enqueueNote = (key, body = key) => queue.enqueue({ kind: 'review', key }, ROUTE, { body });
  return { queue, enqueueNote, storage };
}

async function drainQueue(queue) {
  queue.start();
  await jest.advanceTimersByTimeAsync(0);
}

const listSentBodies = sendRequest => sendRequest.mock.calls.map(([request]) => request.body);

test('sends entries in their original order after a restart', async () => {
  const { enqueueNote, storage } = await openQueue(jest.fn());
  for (const key of ['c', 'a', 'b']) await enqueueNote(key);
  const sendRequest = jest.fn();

  await drainQueue((await openQueue(sendRequest, storage)).queue);

  expect(listSentBodies(sendRequest)).toEqual(['c', 'a', 'b']);
});

test.each([
  ['a network error', new NetworkError('offline')],
  ['a 401', new ApiError(401, 'unauthenticated', '')],
  ['a 429', new ApiError(429, 'rate_limited', '')],
  ['a 503', new ApiError(503, 'unavailable', '')],
])('keeps an entry pending after %s', async (_name, error) => {
  const { queue, enqueueNote } = await openQueue(jest.fn().mockRejectedValue(error));
  await enqueueNote('a');

  await drainQueue(queue);

  expect(queue.getEntries()).toMatchObject([{ key: 'a', refusal: null }]);
});

test('doubles the delay between failed attempts', async () => {
  const sendRequest = jest.fn().mockRejectedValue(new NetworkError('offline'));
  const { queue, enqueueNote } = await openQueue(sendRequest);
  await enqueueNote('a');

  await drainQueue(queue);
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(sendRequest).toHaveBeenCalledTimes(4);
});

test('a refused entry keeps its message and does not block the next', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce(new ApiError(422, 'too_far', 'Too far'));
  const { queue, enqueueNote } = await openQueue(sendRequest);
  await enqueueNote('a');
  await enqueueNote('b');

  await drainQueue(queue);

  expect(queue.getEntries()).toMatchObject([{ key: 'a', refusal: { message: 'Too far' } }]);
});

test('a replacement written during a send is also sent', async () => {
  const sendRequest = jest.fn().mockImplementationOnce(() => enqueueNote('a', 'edited'));
  const { queue, enqueueNote } = await openQueue(sendRequest);
  await enqueueNote('a', 'original');

  await drainQueue(queue);

  expect(listSentBodies(sendRequest)).toEqual(['original', 'edited']);
});

test.each([
  ['exercise', ['edited', 'other']],
  ['session', ['other', 'edited']],
])('an edited %s is sent in the order %j', async (kind, expectedBodies) => {
  const sendRequest = jest.fn();
  const { queue, enqueueNote } = await openQueue(sendRequest);
  await queue.enqueue({ kind, key: 'a' }, ROUTE, { body: 'original' });
  await enqueueNote('other');
  await queue.enqueue({ kind, key: 'a' }, ROUTE, { body: 'edited' });

  await drainQueue(queue);

  expect(listSentBodies(sendRequest)).toEqual(expectedBodies);
});
