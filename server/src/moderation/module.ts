import { moderationRoutes } from '@traction/core/api/moderation';
import { placeModerationRoutes as routes } from '@traction/core/api/placeModeration';
import type { Module } from '../module';
import { decideCorrection, listPendingCorrections } from './correctionQueue';
import { listLog } from './log';
import { decidePhoto, listPendingPhotos } from './photoQueue';
import { decidePlace, listPendingPlaces } from './placeQueue';
import { decideReport, endNotice, listPendingReports } from './reportQueue';
import { getSummary } from './summary';

export const moderationModule: Module = {
  registerRoutes(router, context) {
    router.add(moderationRoutes.getSummary, ({ caller }) => getSummary(context, caller));
    router.add(moderationRoutes.listLog, ({ query }) => listLog(context, query));

    router.add(routes.listPlaces, ({ caller, query }) => listPendingPlaces(context, caller, query));
    router.add(routes.decidePlace, ({ caller, params, body }) =>
      decidePlace(context, caller, params.id, body),
    );

    router.add(routes.listCorrections, ({ caller, query }) =>
      listPendingCorrections(context, caller, query),
    );
    router.add(routes.decideCorrection, ({ caller, params, body }) =>
      decideCorrection(context, caller, params.id, body),
    );

    router.add(routes.listPhotos, ({ caller, query }) => listPendingPhotos(context, caller, query));
    router.add(routes.decidePhoto, ({ caller, params, body }) =>
      decidePhoto(context, caller, params.id, body),
    );

    router.add(routes.listReports, ({ caller, query }) =>
      listPendingReports(context, caller, query),
    );
    router.add(routes.decideReport, ({ caller, params, body }) =>
      decideReport(context, caller, params.id, body),
    );
    router.add(routes.endNotice, ({ caller, params }) => endNotice(context, caller, params.id));
  },
};
