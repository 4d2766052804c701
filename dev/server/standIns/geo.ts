import { queryNumberSchema } from '@traction/core/api/fields';
import type { Coordinates } from '@traction/core/geo';
import { z } from 'zod';
import type { Database } from '../../../server/src/database/connection';
import type { GeoAdapters } from '../../../server/src/geo/adapters';
import type { StandIn } from './standIn';

const MAX_LABEL_COUNT = 60;

const boundsSchema = z.record(z.enum(['west', 'south', 'east', 'north']), queryNumberSchema);
type Bounds = z.output<typeof boundsSchema>;

interface GeoStandIn extends StandIn<GeoAdapters> {
  /** Sets the position of every IP address. It starts as null, as for any loopback address. */
  setIpPosition(position: Coordinates | null): void;
}

function listLargestTowns(db: Database, { west, south, east, north }: Bounds) {
  return db
    .selectFrom('towns')
    .select(['name', 'lat', 'lon', 'population'])
    .where(eb => eb.and([eb.between('lat', south, north), eb.between('lon', west, east)]))
    .orderBy('population', 'desc')
    .limit(MAX_LABEL_COUNT)
    .execute();
}

export function createGeoStandIn(): GeoStandIn {
  let ipPosition: Coordinates | null = null;
  return {
    adapters: { ipLocator: { locateAddress: async () => ipPosition } },
    setIpPosition(position) {
      ipPosition = position;
    },
    // Labels for the browser's map, which has no tiles.
    registerDevRoutes(app, { db }) {
      const options = { schema: { querystring: boundsSchema } };
      app.get<{ Querystring: Bounds }>('/dev/towns', options, ({ query }) =>
        listLargestTowns(db, query),
      );
    },
  };
}
