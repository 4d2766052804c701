import { mapRoutes } from '@traction/core/api/map';
import { createJsonReader } from '../database/jsonReader';
import type { Module } from '../module';
import { listNearestPlaces, nearestExpression, type NearestReader } from './nearest';
import { searchMap } from './search';
import { getViewport, viewportExpression, type ViewportReader } from './viewport';

export const mapModule: Module = {
  registerRoutes(router, { pool }) {
    const readViewport: ViewportReader = createJsonReader(pool, viewportExpression);
    const readNearest: NearestReader = createJsonReader(pool, nearestExpression);

    router.add(mapRoutes.getViewport, ({ caller, query }) =>
      getViewport(readViewport, caller, query),
    );
    router.add(mapRoutes.listNearest, ({ caller, query }) =>
      listNearestPlaces(readNearest, caller, query),
    );
    router.add(mapRoutes.search, ({ caller, query, locale }) =>
      searchMap(pool, caller, query, locale),
    );
  },
};
