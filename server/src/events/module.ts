import { eventRoutes } from '@traction/core/api/events';
import type { Module } from '../module';
import { addSeatAlert, joinEvent, leaveEvent, removeSeatAlert } from './attendance';
import { cancelOwnEvent } from './cancellation';
import { getEvent } from './detail';
import { createEvent, updateEvent } from './editing';
import { deletePastEventsJob, sendEventRemindersJob, sendSeatAlertsJob } from './jobs';
import { listJoinedEvents, listNearbyEvents, listPlaceEvents } from './lists';

export const eventsModule: Module = {
  jobs: [deletePastEventsJob, sendEventRemindersJob, sendSeatAlertsJob],
  registerRoutes(router, context) {
    router.add(eventRoutes.listNearbyEvents, ({ caller, query }) =>
      listNearbyEvents(context, caller, query),
    );
    router.add(eventRoutes.listPlaceEvents, ({ caller, params, query }) =>
      listPlaceEvents(context, caller, params.id, query),
    );
    router.add(eventRoutes.listJoinedEvents, ({ caller, query }) =>
      listJoinedEvents(context, caller, query),
    );
    router.add(eventRoutes.createEvent, ({ caller, body }) => createEvent(context, caller, body));
    router.add(eventRoutes.getEvent, ({ caller, params }) => getEvent(context, caller, params.id));
    router.add(eventRoutes.updateEvent, ({ caller, params, body }) =>
      updateEvent(context, caller, params.id, body),
    );
    router.add(eventRoutes.cancelEvent, ({ caller, params }) =>
      cancelOwnEvent(context, caller, params.id),
    );
    router.add(eventRoutes.joinEvent, ({ caller, params }) =>
      joinEvent(context, caller, params.id),
    );
    router.add(eventRoutes.leaveEvent, ({ caller, params }) =>
      leaveEvent(context, caller, params.id),
    );
    router.add(eventRoutes.addSeatAlert, ({ caller, params }) =>
      addSeatAlert(context, caller, params.id),
    );
    router.add(eventRoutes.removeSeatAlert, ({ caller, params }) =>
      removeSeatAlert(context, caller, params.id),
    );
  },
};
