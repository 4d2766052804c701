import { safetyRoutes } from '@traction/core/api/safety';
import type { Module } from '../module';
import { blockAthlete, listBlockedAthletes, unblockAthlete } from './blocks';
import { listContentReports } from './reportQueue';
import { reportContent } from './reports';
import { liftSuspension, listSuspensions, suspendAthlete } from './suspensions';
import { decideContentReport } from './takeDown';

export const safetyModule: Module = {
  registerRoutes(router, context) {
    router.add(safetyRoutes.listBlockedAthletes, ({ caller, query }) =>
      listBlockedAthletes(context, caller, query),
    );
    router.add(safetyRoutes.blockAthlete, ({ caller, params }) =>
      blockAthlete(context, caller, params.id),
    );
    router.add(safetyRoutes.unblockAthlete, ({ caller, params }) =>
      unblockAthlete(context, caller, params.id),
    );
    router.add(safetyRoutes.reportContent, ({ caller, body }) =>
      reportContent(context, caller, body),
    );
    router.add(safetyRoutes.listContentReports, ({ caller, query }) =>
      listContentReports(context, caller, query),
    );
    router.add(safetyRoutes.decideContentReport, ({ caller, params, body }) =>
      decideContentReport(context, caller, params.id, body),
    );
    router.add(safetyRoutes.listSuspensions, ({ query }) => listSuspensions(context, query));
    router.add(safetyRoutes.suspendAthlete, ({ caller, params, body }) =>
      suspendAthlete(context, caller, params.id, body.reason),
    );
    router.add(safetyRoutes.liftSuspension, ({ caller, params }) =>
      liftSuspension(context, caller, params.id),
    );
  },
};
