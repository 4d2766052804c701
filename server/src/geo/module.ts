import { geoRoutes } from '@traction/core/api/map';
import type { Module } from '../module';
import { loadGazetteer } from './gazetteer';
import { reverseGeocode } from './reverseGeocode';

export const geoModule: Module = {
  registerRoutes(router, { db, adapters }) {
    router.add(geoRoutes.reverseGeocode, ({ query }) => reverseGeocode(db, query));
    router.add(geoRoutes.getIpPosition, async ({ request }) => ({
      position: await adapters.ipLocator.locateAddress(request.ip),
    }));
  },
  loadReferenceData: loadGazetteer,
};
