import { Linking, Platform } from 'react-native';
import { openDirections } from '../directions';

const DESTINATION = { lat: 48.85, lon: -1e-7 };

test('opens Apple Maps on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await openDirections(DESTINATION, 'Park');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://maps.apple.com/?daddr=48.850000,-0.000000',
  );
});

test('escapes the label of the geo: URI on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openDirections(DESTINATION, 'Bars & dips (north)');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/^geo:.*\(Bars%20%26%20dips%20north\)$/),
  );
});

test('falls back to the web on Android when no maps app is installed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await openDirections(DESTINATION, 'Park');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('google.com/maps/dir/'));
});
