import { badgeRoutes } from '@traction/core/api/badges';
import type { Module } from '../module';
import { listBadges } from './badges';

export const progressModule: Module = {
  registerRoutes(router, { db }) {
    router.add(badgeRoutes.listBadges, ({ caller, params }) => listBadges(db, caller, params.id));
  },
};
