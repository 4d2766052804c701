import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { feedRoutes } from '@traction/core/api/feed';
import { peopleRoutes } from '@traction/core/api/people';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { AppState } from 'react-native';
import { createFakeSockets } from '../../../../test/app/fakeSockets';
import { createTestDevice } from '../../../../test/app/renderApp';

const ATHLETE = {
  id: '22222222-2222-4222-8222-222222222222',
  displayName: 'Inès',
  avatarUrl: null,
  isPro: false,
  xpLevel: 3,
};
const ACTIVITY = {
  id: '33333333-3333-4333-8333-333333333333',
  userId: ATHLETE.id,
  kind: 'record',
  refId: '44444444-4444-4444-8444-444444444444',
  createdAt: '2027-01-05T10:00:00.000Z',
  athlete: ATHLETE,
  place: null,
  details: { record: { skillId: 'front-lever', value: 12, tier: 'Silver' } },
  reactionCounts: { fire: 2, clap: 0, strong: 0 },
  myReactions: [],
};
let device, sockets;

beforeEach(() => {
  AppState.addEventListener.mockClear();
  device = createTestDevice();
  sockets = createFakeSockets();
  device.services.network.openSocket = sockets.openSocket;
});

function setFeedItems(items) {
  device.api.on(feedRoutes.listFeed, () => ({ items, nextCursor: null }));
}

async function renderFeed(items, segment = 'friends') {
  setFeedItems(items);
  await device.renderScreen('Feed', { params: { segment } });
  await screen.findByText(items.length > 0 ? '12 s' : 'Better with a crew');
}

function pressChip(name) {
  return fireEvent.press(screen.getByRole('checkbox', { name }));
}

function findChip(name, checked) {
  return screen.findByRole('checkbox', { name, checked });
}

/** Keeps every request to `route` pending. The returned function refuses them. */
function deferRefusal(route) {
  let releaseRequests;
  const released = new Promise(resolve => {
    releaseRequests = resolve;
  });
  device.api.on(route, async () => {
    await released;
    throw new RefusalError(commonRefusals.notFound);
  });
  return () => act(async () => releaseRequests());
}

test('shows a reaction before the server answers', async () => {
  const refuseRequests = deferRefusal(feedRoutes.addReaction);
  await renderFeed([ACTIVITY]);

  await pressChip('Fire, 2');

  expect(await findChip('Fire, 3', true)).toBeOnTheScreen();
  await refuseRequests();
});

test('rolls a refused reaction back', async () => {
  const refuseRequests = deferRefusal(feedRoutes.addReaction);
  await renderFeed([ACTIVITY]);
  await pressChip('Fire, 2');
  await findChip('Fire, 3', true);

  await refuseRequests();

  expect(await findChip('Fire, 2', false)).toBeOnTheScreen();
});

test('two refused taps restore the saved state', async () => {
  const refuseAddition = deferRefusal(feedRoutes.addReaction);
  const refuseRemoval = deferRefusal(feedRoutes.removeReaction);
  await renderFeed([ACTIVITY]);
  await pressChip('Fire, 2');
  await fireEvent.press(await findChip('Fire, 3', true));

  await refuseAddition();
  await waitFor(() => expect(device.api.getRequests(feedRoutes.removeReaction)).toHaveLength(1));
  await refuseRemoval();

  expect(await findChip('Fire, 2', false)).toBeOnTheScreen();
});

test('suggests athletes when the Friends feed is empty', async () => {
  const suggestion = { ...ATHLETE, isFollowee: false, isFollower: false, reason: 'active' };
  device.api.on(peopleRoutes.listSuggestions, () => ({ items: [suggestion], nextCursor: null }));

  await renderFeed([]);

  expect(await screen.findByRole('button', { name: 'Follow Inès' })).toBeOnTheScreen();
});

test("adds a friend's live activity without a request", async () => {
  await renderFeed([]);
  await act(() => sockets.emitEvent({ type: 'heartbeat' }));
  const requestCount = device.api.getRequests(feedRoutes.listFeed).length;

  await act(() => sockets.emitEvent({ type: 'activityCreated', activity: ACTIVITY }));

  await screen.findByText('12 s');
  expect(device.api.getRequests(feedRoutes.listFeed)).toHaveLength(requestCount);
});

test("live counts keep the viewer's own reaction", async () => {
  await renderFeed([{ ...ACTIVITY, myReactions: ['fire'] }]);
  const activity = { ...ACTIVITY, reactionCounts: { fire: 7, clap: 0, strong: 0 } };

  await act(() => sockets.emitEvent({ type: 'activityUpdated', activity }));

  expect(await findChip('Fire, 7', true)).toBeOnTheScreen();
});

test('removes an activity that its author deletes', async () => {
  await renderFeed([ACTIVITY]);

  await act(() => sockets.emitEvent({ type: 'activityDeleted', activityId: ACTIVITY.id }));

  expect(await screen.findByText('Better with a crew')).toBeOnTheScreen();
});

test('new Community activity waits for a tap instead of causing a request', async () => {
  await renderFeed([ACTIVITY], 'community');
  await act(() => sockets.emitEvent({ type: 'heartbeat' }));
  const requestCount = device.api.getRequests(feedRoutes.listFeed).length;

  await act(() => sockets.emitEvent({ type: 'communityUpdated' }));

  await screen.findByRole('button', { name: 'New activity' });
  expect(device.api.getRequests(feedRoutes.listFeed)).toHaveLength(requestCount);
});

test('refetches the feed when the socket connects', async () => {
  await renderFeed([]);
  setFeedItems([ACTIVITY]);

  await act(() => sockets.emitEvent({ type: 'heartbeat' }));

  expect(await screen.findByText('12 s')).toBeOnTheScreen();
});

test('refetches a feed when its segment is selected again', async () => {
  await renderFeed([]);
  await fireEvent.press(screen.getByRole('tab', { name: 'Community' }));
  await screen.findByText('Nothing here yet');
  setFeedItems([ACTIVITY]);

  await fireEvent.press(screen.getByRole('tab', { name: 'Friends' }));

  expect(await screen.findByText('12 s')).toBeOnTheScreen();
});

test('closes the socket in the background', async () => {
  await renderFeed([]);
  const changeListeners = AppState.addEventListener.mock.calls.filter(
    ([type]) => type === 'change',
  );

  await act(() => changeListeners.forEach(([, listener]) => listener('background')));

  expect(sockets.getLatest().close).toHaveBeenCalled();
});
