import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { checkInRefusals, checkInRoutes } from '@traction/core/api/checkIns';
import { favoriteRoutes } from '@traction/core/api/favorites';
import { placeRoutes } from '@traction/core/api/places';
import { reviewRoutes } from '@traction/core/api/reviews';
import { HOUR_MS, MINUTE_MS } from '@traction/core/duration';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { buildPlace, PLACE_ID, renderPlaceScreen } from '../../../../test/app/places';
import { buildUser } from '../../../../test/app/renderApp';
import { navigationRef } from '../../../navigation/links';

async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

function buildReview(updatedAt = '2027-01-01T00:00:00.000Z') {
  return {
    id: PLACE_ID,
    placeId: PLACE_ID,
    userId: buildUser().id,
    stars: 3,
    text: 'Decent',
    createdAt: updatedAt,
    updatedAt,
  };
}

function refuseRoute(device, route, refusal) {
  device.api.on(route, () => {
    throw new RefusalError(refusal);
  });
}

test('opens directions at the place’s coordinates', async () => {
  const { services } = await renderPlaceScreen({ lat: 45, lon: 5 });

  await pressControl('Directions');

  expect(services.system.openDirections).toHaveBeenCalledWith({ lat: 45, lon: 5 }, 'Test Park');
});

test('shares the place’s web link', async () => {
  const { services } = await renderPlaceScreen();

  await pressControl('Share');

  expect(services.sharing.shareLink).toHaveBeenCalledWith(
    'Test Park, on Traction',
    buildPlace().shareUrl,
  );
});

test('credits the source of an imported place', async () => {
  await renderPlaceScreen({ sources: ['osm'] });

  expect(await screen.findByRole('link', { name: /OpenStreetMap contributors/ })).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  await renderPlaceScreen({ status: 'rejected', rejectReason: 'Private garden' });

  expect(await screen.findByText('Private garden')).toBeOnTheScreen();
});

test.each(['Check in', 'Vote', 'Add photo', 'Report', 'Add to favourites'])(
  'asks a guest to sign in on %s',
  async name => {
    await renderPlaceScreen({}, { user: null });

    await pressControl(name);

    expect(await screen.findByText('Sign in to join in')).toBeOnTheScreen();
  },
);

test('removes a favorite', async () => {
  const { api } = await renderPlaceScreen({ isFavorite: true });
  api.on(favoriteRoutes.removeFavorite, () => undefined);

  await pressControl('Remove from favourites');

  await waitFor(() => expect(api.getRequests(favoriteRoutes.removeFavorite)).toHaveLength(1));
});

test('withdraws a vote that is tapped again', async () => {
  const votes = [
    { equipment: 'rings', presentCount: 1, absentCount: 0, isImported: false, myVote: true },
  ];
  const { api } = await renderPlaceScreen({ votes });
  api.on(placeRoutes.withdrawVote, () => buildPlace());

  await pressControl('Vote');
  await pressControl('Yes · 1', 'checkbox');

  await waitFor(() =>
    expect(api.getRequests(placeRoutes.withdrawVote)).toMatchObject([
      { params: { equipment: 'rings' } },
    ]),
  );
});

test.each([
  ['30 minutes old', { accuracyMeters: 10, timestampMs: Date.now() - 30 * MINUTE_MS }],
  ['accurate to 2 km', { accuracyMeters: 2000, timestampMs: Date.now() }],
])('asks for a better fix than one %s', async (_title, quality) => {
  const { services } = await renderPlaceScreen();
  const { lat, lon } = buildPlace();
  services.location.getPosition.mockResolvedValue({ lat, lon, ...quality });

  await pressControl('Check in');

  expect(await screen.findByText('Your position is not precise enough')).toBeOnTheScreen();
});

test('offers the system settings when location is denied', async () => {
  const { services } = await renderPlaceScreen();
  services.location.requestPermission.mockResolvedValue('denied');

  await pressControl('Check in');
  await pressControl('Open settings');

  expect(services.system.openAppSettings).toHaveBeenCalled();
});

test('allows another check-in after the server refuses one', async () => {
  const device = await renderPlaceScreen({}, { user: buildUser({ whereabouts: 'private' }) });
  refuseRoute(device, checkInRoutes.createCheckIn, checkInRefusals.invalidTime);

  await pressControl('Check in');
  await screen.findByText('Check-in refused');
  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('keeps the text of a review that the server refuses', async () => {
  const device = await renderPlaceScreen();
  refuseRoute(device, reviewRoutes.saveReview, commonRefusals.forbidden);

  await pressControl('4 stars', 'radio');
  await fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Great bars');
  await pressControl('Save');

  expect(await screen.findByText('Review not posted')).toBeOnTheScreen();
  expect(screen.getByText('Great bars')).toBeOnTheScreen();
});

test('dates an edit after a version written by a clock that is ahead', async () => {
  const myReview = buildReview(new Date(Date.now() + HOUR_MS).toISOString());
  const { api } = await renderPlaceScreen({ myReview });
  api.on(reviewRoutes.saveReview, () => ({ ...myReview, xpAwarded: 0 }));

  await pressControl('Edit your review');
  await pressControl('Save');

  await waitFor(() => expect(api.getRequests(reviewRoutes.saveReview)).toHaveLength(1));
  const [{ body }] = api.getRequests(reviewRoutes.saveReview);
  expect(Date.parse(body.updatedAt)).toBeGreaterThan(Date.parse(myReview.updatedAt));
});

test('hides a review whose deletion is queued', async () => {
  const { services } = await renderPlaceScreen({ myReview: buildReview() });
  await pressControl('Delete your review');
  await act(() => services.network.setOnline(false));

  await pressControl('Delete');

  expect(await screen.findByText('Review deletion queued')).toBeOnTheScreen();
  expect(screen.queryByText('Decent')).toBeNull();
});

test('leads to Train here right after a check-in', async () => {
  const { services } = await renderPlaceScreen({}, { user: buildUser({ whereabouts: 'private' }) });
  await screen.findByText('Test Park');
  await act(() => services.network.setOnline(false));
  await pressControl('Check in');
  await screen.findByText('Check-in queued');

  await pressControl('Train here');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TrainHere',
    params: { placeId: PLACE_ID },
  });
});
