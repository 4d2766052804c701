import { act, fireEvent, screen } from '@testing-library/react-native';
import { geoRoutes } from '@traction/core/api/map';
import { placeRoutes } from '@traction/core/api/places';
import { buildPlace } from '../../../../test/app/places';
import { createTestDevice } from '../../../../test/app/renderApp';

const SHORT_LINK = 'https://maps.app.goo.gl/AbCdEf123';
let device;

beforeEach(async () => {
  device = createTestDevice();
  device.api.on(geoRoutes.reverseGeocode, () => ({
    address: 'Paris, France',
    town: 'Paris',
    country: 'FR',
  }));
  device.api.on(placeRoutes.listDuplicates, () => ({ items: [], nextCursor: null }));
  device.api.on(placeRoutes.createPlace, ({ body }) =>
    buildPlace({ id: body.id, status: 'pending' }),
  );
  await device.renderScreen('AddPlace');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Canal Gym');
});

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function pasteMapLink(text) {
  await fireEvent.press(screen.getByRole('radio', { name: 'Gym' }));
  await fireEvent.changeText(screen.getByLabelText('Map link (optional)'), text);
}

function tapMap(position) {
  const [mapProps] = device.services.MapView.mock.calls.findLast(([props]) => props.onPress);
  return act(() => mapProps.onPress(position));
}

async function getCreatedPlace() {
  await screen.findByText('Place submitted. Thank you.');
  return device.api.getRequests(placeRoutes.createPlace)[0].body;
}

async function submitForm() {
  await pressButton('Submit place');
  return getCreatedPlace();
}

test('puts the pin at the device’s position by default', async () => {
  expect(await submitForm()).toMatchObject({ lat: 48.8566, lon: 2.3522 });
});

test('fills in the address', async () => {
  expect(await screen.findByDisplayValue('Paris, France')).toBeOnTheScreen();
});

test('keeps an edited address when the pin moves', async () => {
  await fireEvent.changeText(screen.getByLabelText('Address'), '3 quai de Seine');

  await tapMap({ lat: 45, lon: 5 });

  expect(await submitForm()).toMatchObject({ address: '3 quai de Seine', lat: 45 });
});

test('fills the pin from a link pasted with words around it', async () => {
  await tapMap({ lat: 45, lon: 5 });

  await pasteMapLink('Ma salle https://maps.apple.com/?ll=48.85,2.35 !');

  expect(await submitForm()).toMatchObject({
    lat: 48.85,
    lon: 2.35,
    mapLink: 'https://maps.apple.com/?ll=48.85,2.35',
  });
});

test('lets the athlete move the pin of a link', async () => {
  await pasteMapLink('geo:48.85,2.35');

  await tapMap({ lat: 45, lon: 5 });

  expect(await submitForm()).toMatchObject({ lat: 45, lon: 5 });
});

test('asks for the pin after a short link instead of using the current position', async () => {
  await pasteMapLink(SHORT_LINK);

  await pressButton('Submit place');

  expect(
    await screen.findByRole('alert', { name: 'Tap the map to place the pin.' }),
  ).toBeOnTheScreen();
  expect(device.api.getRequests(placeRoutes.createPlace)).toEqual([]);
});

test('keeps a short link with the pin placed by hand', async () => {
  await pasteMapLink(SHORT_LINK);

  await tapMap({ lat: 45, lon: 5 });

  expect(await submitForm()).toMatchObject({ lat: 45, lon: 5, mapLink: SHORT_LINK });
});

test('refuses a map link that is not a URL', async () => {
  await pasteMapLink('next to the station');

  await pressButton('Submit place');

  expect(await screen.findByText(/Paste a whole link/)).toBeOnTheScreen();
});

test('creates a place near another only after "Add anyway"', async () => {
  device.api.on(placeRoutes.listDuplicates, () => ({ items: [buildPlace()], nextCursor: null }));
  await pressButton('Submit place');
  await screen.findByText('Already on the map?');
  expect(device.api.getRequests(placeRoutes.createPlace)).toEqual([]);

  await pressButton('Add anyway');

  expect(await getCreatedPlace()).toMatchObject({ name: 'Canal Gym' });
});

test('keeps the form after a failed send', async () => {
  await act(() => device.services.network.setOnline(false));

  await pressButton('Submit place');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Canal Gym')).toBeOnTheScreen();
});

test('offers the library when the camera is denied', async () => {
  device.services.mediaPicker.pickPhotos.mockResolvedValueOnce({ status: 'denied' });

  await pressButton('Choose photos');
  await pressButton('Take a photo');

  expect(await screen.findByText(/You can still choose from your library/)).toBeOnTheScreen();
});
