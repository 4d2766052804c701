import { isIP } from 'node:net';
import { join } from 'node:path';
import type { Coordinates } from '@traction/core/geo';
import { open, type CityResponse, type Reader } from 'maxmind';

// The child process of dbIpLocator.ts. It ends when its parent disconnects, or on any error.

export interface LookupResult {
  address: string;
  position: Coordinates | null;
}

type DbIpRecord = CityResponse & { latitude: number; longitude: number };

const [directory = ''] = process.argv.slice(2);
const readersByIpVersion: Record<number, Promise<Reader<DbIpRecord>>> = {};

process.on('message', async (address: string) => {
  const ipVersion = isIP(address);
  readersByIpVersion[ipVersion] ??= open(join(directory, `dbip-city-ipv${ipVersion}.mmdb`));
  const record = (await readersByIpVersion[ipVersion]).get(address);
  const position = record && { lat: record.latitude, lon: record.longitude };
  process.send?.({ address, position } satisfies LookupResult);
});
