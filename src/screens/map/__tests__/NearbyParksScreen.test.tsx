import { screen } from '@testing-library/react-native';
import { createMapDevice } from '../../../../test/app/mapDevice';
import { buildPlaceSummary } from '../../../../test/app/placeSummary';

const params = { equipment: ['bars', 'rings'], title: 'Pull day' };
const PLACES = [
  buildPlaceSummary(1, { equipment: ['bars'] }),
  buildPlaceSummary(2, { equipment: ['bars', 'rings'], type: 'gym' }),
  buildPlaceSummary(3, { equipment: ['bars', 'dips', 'rings'] }),
];

test('lists only the parks that have all the equipment', async () => {
  await createMapDevice(PLACES).renderScreen('NearbyParks', { params });

  expect(await screen.findByText(/^Park \d$/)).toHaveTextContent('Park 3');
});

test('lists cached parks while offline', async () => {
  const device = createMapDevice(PLACES);
  const view = await device.renderScreen('NearbyParks', { params });
  await screen.findByText('Park 3');
  await device.waitForStoredText('Park 3');
  await view.unmount();
  device.services.network.setOnline(false);

  await device.renderScreen('NearbyParks', { params });

  expect(await screen.findByText('Park 3')).toBeOnTheScreen();
});

test('offers to add a place when no park has all the equipment', async () => {
  await createMapDevice().renderScreen('NearbyParks', { params });

  expect(await screen.findByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
});
