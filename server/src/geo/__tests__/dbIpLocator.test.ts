import { isWithinBounds } from '@traction/core/mapGeometry';
import { expect, test } from 'vitest';
import { createDbIpLocator } from '../dbIpLocator';

const FRANCE = { west: -5, south: 41, east: 10, north: 52 };

const locator = createDbIpLocator();

// These addresses are only looked up in the bundled files.
test.each(['90.63.250.1', '::ffff:90.63.250.1', '2a01:cb00::1'])(
  'locates %s in France',
  async address => {
    expect(isWithinBounds(await locator.locateAddress(address), FRANCE)).toBe(true);
  },
);

test.each(['127.0.0.1', '10.1.2.3', '::1', 'unknown'])(
  'gives no position for %s',
  async address => {
    expect(await locator.locateAddress(address)).toBeNull();
  },
);

test('gives each of two concurrent lookups its own result', async () => {
  const positions = await Promise.all(['90.63.250.1', '10.1.2.3'].map(locator.locateAddress));

  expect(positions).toEqual([expect.objectContaining({ lat: expect.any(Number) }), null]);
});
