import { toRegion, toViewport } from '../mapRegion';

const SIZE = { width: 390, height: 600 };

test.each([3, 11.5, 18])('a camera at zoom %d reads back the same', zoom => {
  const region = toRegion({ center: { lat: 48, lon: 2 }, zoom }, SIZE);

  expect(toViewport(region, SIZE).zoom).toBeCloseTo(zoom);
});

test.each([
  ['iOS', 8],
  ['Android', -352],
])('reads the region that %s reports across the antimeridian', (_, longitudeDelta) => {
  const region = { latitude: -15, longitude: -179, latitudeDelta: 10, longitudeDelta };

  expect(toViewport(region, SIZE).bounds).toEqual({
    west: 177,
    south: -20,
    east: -175,
    north: -10,
  });
});

test('keeps a region from reaching past a pole', () => {
  const { latitude, latitudeDelta } = toRegion({ center: { lat: 70, lon: 20 }, zoom: 0 }, SIZE);

  expect(latitude + latitudeDelta / 2).toBeLessThanOrEqual(90);
});
