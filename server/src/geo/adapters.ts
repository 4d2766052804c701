import type { Coordinates } from '@traction/core/geo';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../settings';
import { createDbIpLocator } from './dbIpLocator';

export interface IpLocator {
  /** Resolves to null for a private or unknown address. */
  locateAddress(ipAddress: string): Promise<Coordinates | null>;
}

export interface GeoAdapters {
  ipLocator: IpLocator;
}

const settingsSchema = z.object({ DBIP_DIRECTORY: z.string().optional() });

export function createGeoAdapters(environment: Environment): GeoAdapters {
  const variables = parseEnvironment(settingsSchema, environment);
  return { ipLocator: createDbIpLocator(variables.DBIP_DIRECTORY) };
}
