import { CLOSE_CODES } from '@traction/core/api/realtime';
import { createFakeSockets } from '../../../../test/app/fakeSockets';
import {
  createRealtimeConnection,
  HANDSHAKE_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
} from '../connection';

const HEARTBEAT = { type: 'heartbeat' };
let sockets, options, connection;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets = createFakeSockets();
  options = {
    openSocket: sockets.openSocket,
    listTopics: () => ['community'],
    onConnect: jest.fn(),
    onEvent: jest.fn(),
    onAccessRevoked: jest.fn(),
  };
  connection = createRealtimeConnection(options);
  connection.setEnabled(true);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Closes the socket and returns the time until the next one opens. */
function measureRetryDelayMs(): number {
  const startMs = Date.now();
  sockets.emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test('doubles the retry delay up to a maximum', () => {
  expect(Array.from({ length: 7 }, measureRetryDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('resets the retry delay once a connection is stable', () => {
  measureRetryDelayMs();
  sockets.emitEvent(HEARTBEAT);
  sockets.emitEvent(HEARTBEAT);

  expect(measureRetryDelayMs()).toBe(1000);
});

test('subscribes again after a reconnection', () => {
  measureRetryDelayMs();

  sockets.emitEvent(HEARTBEAT);

  expect(sockets.getLatest().send).toHaveBeenCalledWith(
    '{"type":"subscribe","topics":["community"]}',
  );
});

test('sends one message for a burst of topic changes', () => {
  sockets.emitEvent(HEARTBEAT);
  sockets.getLatest().send.mockClear();

  connection.syncTopics();
  connection.syncTopics();
  jest.advanceTimersByTime(1000);

  expect(sockets.getLatest().send).toHaveBeenCalledTimes(1);
});

test('closes a socket whose handshake times out', () => {
  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS);

  expect(sockets.getLatest().close).toHaveBeenCalled();
});

test('closes a socket whose heartbeats stop', () => {
  sockets.emitEvent(HEARTBEAT);

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

  expect(sockets.getLatest().close).toHaveBeenCalled();
});

test('does not retry while disabled', () => {
  sockets.emitClose();

  connection.setEnabled(false);
  jest.runAllTimers();

  expect(sockets.openSocket).toHaveBeenCalledTimes(1);
});

test('ignores an event of an unknown type', () => {
  sockets.emitEvent({ type: 'addedInALaterVersion' });

  expect(options.onEvent).not.toHaveBeenCalled();
});

test('reports revoked access', () => {
  sockets.emitClose(CLOSE_CODES.accessRevoked);

  expect(options.onAccessRevoked).toHaveBeenCalled();
});
