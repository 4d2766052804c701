import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { geoRoutes, mapRoutes } from '@traction/core/api/map';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { createMapDevice } from '../../../../test/app/mapDevice';
import { buildPlaceSummary } from '../../../../test/app/placeSummary';
import { buildUser } from '../../../../test/app/renderApp';
import { FRANCE_CENTER } from '../../../context/PositionContext';
import { navigationRef } from '../../../navigation/links';

const LYON = { lat: 45.76, lon: 4.84 };
const PRO_USER = buildUser({ isPro: true, proExpiresAt: '2100-01-01T00:00:00.000Z' });

const neverResolve = () => new Promise(() => undefined);

async function openMap(device, user = buildUser()) {
  await device.storeLogin(user);
  const view = await device.renderApp();
  await screen.findByRole('searchbox');
  return view;
}

function denyLocation({ services: { location } }) {
  location.getPermission.mockResolvedValue('denied');
  location.requestPermission.mockResolvedValue('denied');
}

function panTo({ map }, center) {
  return act(() => map.setCamera({ center, zoom: 14 }));
}

async function chooseMinRating() {
  await fireEvent.press(screen.getByRole('button', { name: /^Filters/ }));
  await fireEvent.press(screen.getByRole('checkbox', { name: '4+' }));
}

test.each([
  ['the IP position', LYON, LYON],
  ['France without an IP position', null, FRANCE_CENTER],
])('centers on %s when location is denied', async (_, position, expectedCenter) => {
  const device = createMapDevice();
  denyLocation(device);
  device.api.on(geoRoutes.getIpPosition, () => ({ position }));

  await openMap(device);

  await waitFor(() => expect(device.api.getRequests(geoRoutes.getIpPosition)).toHaveLength(1));
  await waitFor(() => expect(device.map.camera.center).toEqual(expectedCenter));
});

test('Near me returns to the device', async () => {
  const device = createMapDevice();
  await openMap(device);
  await panTo(device, LYON);

  await fireEvent.press(screen.getByRole('button', { name: 'Near me' }));

  expect(device.map.camera.center).toEqual({ lat: 48.8566, lon: 2.3522 });
});

test('Near me offers the system settings when location is denied', async () => {
  const device = createMapDevice();
  denyLocation(device);
  await openMap(device);

  await fireEvent.press(screen.getByRole('button', { name: 'Near me' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(device.services.system.openAppSettings).toHaveBeenCalled();
});

test('offers to add a place when none is in view', async () => {
  await openMap(createMapDevice());

  expect(await screen.findByText('Add a place')).toBeOnTheScreen();
});

test('keeps the pins while the request of a pan is in flight', async () => {
  const device = createMapDevice([buildPlaceSummary(1)]);
  await openMap(device);
  await screen.findByLabelText('Park 1');
  device.api.on(mapRoutes.getViewport, neverResolve);

  await panTo(device, { lat: 48.86, lon: 2.355 });

  expect(screen.getByLabelText('Park 1')).toBeOnTheScreen();
});

test('aborts the request of a pan that another pan replaces', async () => {
  const device = createMapDevice();
  await openMap(device);
  device.api.on(mapRoutes.getViewport, neverResolve);
  const fetchSpy = jest.spyOn(device.services.network, 'fetch');

  await panTo(device, LYON);
  await panTo(device, { ...LYON, lon: 4.9 });

  const viewportCalls = fetchSpy.mock.calls.filter(([url]) => url.includes('bbox='));
  expect(viewportCalls.map(([, { signal }]) => signal.aborted)).toEqual([true, false]);
});

test('shows cached pins at launch before any request returns', async () => {
  const device = createMapDevice([buildPlaceSummary(1)]);
  const view = await openMap(device);
  await device.waitForStoredText('Park 1');
  await view.unmount();
  device.services.network.fetch = neverResolve;

  await openMap(device);

  expect(await screen.findByLabelText('Park 1')).toBeOnTheScreen();
});

test('searches the cached places while offline', async () => {
  const device = createMapDevice([buildPlaceSummary(1, { name: 'Île Verte' })]);
  await openMap(device);
  await screen.findByLabelText('Île Verte');
  await act(() => device.services.network.setOnline(false));

  await fireEvent(screen.getByRole('searchbox'), 'focus');
  await fireEvent.changeText(screen.getByRole('searchbox'), 'ile v');

  expect(await screen.findByText('Île Verte')).toBeOnTheScreen();
});

test('a Pro filter opens the Paywall without Pro', async () => {
  await openMap(createMapDevice());

  await chooseMinRating();

  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
});

test('saved filters lose only their Pro parts after a lapse', async () => {
  const device = createMapDevice([
    buildPlaceSummary(1, { equipment: ['rings'] }),
    buildPlaceSummary(2),
  ]);
  const view = await openMap(device, PRO_USER);
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Rings' }));
  await chooseMinRating();
  await view.unmount();

  await openMap(device);

  expect(await screen.findByLabelText('Park 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Park 2')).toBeNull();
});

test('drops a Pro filter that the server refuses', async () => {
  const device = createMapDevice();
  device.api.on(mapRoutes.getViewport, ({ query }) => {
    if (query.minRating) throw new RefusalError(commonRefusals.proRequired);
    return { places: [], clusters: [] };
  });
  await openMap(device, PRO_USER);

  await chooseMinRating();

  await waitFor(() => expect(screen.getByRole('checkbox', { name: '4+' })).not.toBeChecked());
});
