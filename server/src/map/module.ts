import { mapRoutes } from '@traction/core/api/map';
import type { Module } from '../module';
import { listNearestPlaces } from './nearest';
import { searchMap } from './search';
import { getViewport } from './viewport';

export const mapModule: Module = {
  registerRoutes(router, { pool }) {
    router.add(mapRoutes.getViewport, ({ caller, query }) => getViewport(pool, caller, query));
    router.add(mapRoutes.listNearest, ({ caller, query }) =>
      listNearestPlaces(pool, caller, query),
    );
    router.add(mapRoutes.search, ({ caller, query, locale }) =>
      searchMap(pool, caller, query, locale),
    );
  },
};
