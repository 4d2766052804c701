import { z } from 'zod';
import {
  EVENT_DESCRIPTION_MAX_LENGTH,
  EVENT_TITLE_MAX_LENGTH,
  MAX_EVENT_CAPACITY,
  MIN_EVENT_CAPACITY,
} from '../events';
import { defineRefusal } from '../refusal';
import {
  coordinatesQuerySchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  timeInputSchema,
  timeSchema,
} from './fields';
import { placeReferenceSchema } from './map';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute, type HttpMethod } from './route';
import { athleteSchema } from './users';

export const eventSummarySchema = z.object({
  id: idSchema,
  placeId: idSchema,
  place: placeReferenceSchema.extend({ lat: z.number(), lon: z.number() }),
  /** Null after the organizer deleted their account. */
  organizerId: idSchema.nullable(),
  title: z.string(),
  startsAt: timeSchema,
  /** The offset of the place's time zone at `startsAt`. */
  utcOffsetMin: z.int(),
  capacity: z.int(),
  /** Counts every seat taken, including those of athletes hidden from the caller. */
  attendeeCount: z.int(),
  /** In joining order. A list carries only the first few. */
  attendees: z.array(athleteSchema),
  isAttending: z.boolean(),
  status: z.enum(['scheduled', 'cancelled']),
});
export type EventSummary = z.output<typeof eventSummarySchema>;

export const eventDetailSchema = eventSummarySchema.extend({
  description: z.string(),
  attendeeIds: z.array(idSchema),
  hasSeatAlert: z.boolean(),
});
export type EventDetail = z.output<typeof eventDetailSchema>;

const localTimeSchema = z
  .string()
  .refine(time => timeInputSchema.safeParse(`${time}:00Z`).success)
  .meta({ description: 'Wall-clock time at the place, as YYYY-MM-DDTHH:mm' });

/** What the event form edits. */
export const eventFieldsSchema = z.object({
  placeId: idSchema,
  title: createTextSchema(1, EVENT_TITLE_MAX_LENGTH),
  description: createTextSchema(0, EVENT_DESCRIPTION_MAX_LENGTH),
  localStartsAt: localTimeSchema,
  capacity: z.int().min(MIN_EVENT_CAPACITY).max(MAX_EVENT_CAPACITY),
});
export type EventFields = z.output<typeof eventFieldsSchema>;

const eventInputSchema = eventFieldsSchema.extend({ startsAt: timeInputSchema });

const newEventSchema = eventInputSchema
  .extend({ id: idSchema })
  .partial({ id: true, description: true, startsAt: true, localStartsAt: true })
  .refine(event => (event.startsAt === undefined) !== (event.localStartsAt === undefined), {
    error: 'Expected exactly one of startsAt and localStartsAt',
  });
export type NewEvent = z.output<typeof newEventSchema>;

const eventUpdateSchema = eventInputSchema
  .partial()
  .refine(event => event.startsAt === undefined || event.localStartsAt === undefined, {
    error: 'Expected at most one of startsAt and localStartsAt',
  });
export type EventUpdate = z.output<typeof eventUpdateSchema>;

const eventPageSchema = createPageSchema(eventSummarySchema);

function defineEventRoute(method: HttpMethod, path: string, summary: string) {
  return defineRoute({
    method,
    path,
    summary,
    access: 'athlete',
    params: idParamsSchema,
    response: eventDetailSchema,
  });
}

export const eventRoutes = {
  listNearbyEvents: defineRoute({
    method: 'GET',
    path: '/events',
    summary: 'List the upcoming events near a position, soonest first',
    access: 'athlete',
    query: pageQuerySchema.extend(coordinatesQuerySchema.shape),
    response: eventPageSchema,
  }),
  listPlaceEvents: defineRoute({
    method: 'GET',
    path: '/places/:id/events',
    summary: 'List the upcoming events at a place, soonest first',
    access: 'athlete',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: eventPageSchema,
  }),
  listJoinedEvents: defineRoute({
    method: 'GET',
    path: '/me/events',
    summary: 'List the events that the caller attends, from today on',
    access: 'athlete',
    query: pageQuerySchema,
    response: eventPageSchema,
  }),
  createEvent: defineRoute({
    method: 'POST',
    path: '/events',
    summary: 'Create an event. Sending the same id again returns the existing event',
    access: 'athlete',
    maxRequestsPerMinute: 10,
    body: newEventSchema,
    response: eventDetailSchema,
  }),
  getEvent: defineEventRoute('GET', '/events/:id', 'Get an event and its attendees'),
  updateEvent: defineRoute({
    ...defineEventRoute('PATCH', '/events/:id', 'Edit an event and notify its attendees'),
    maxRequestsPerMinute: 10,
    body: eventUpdateSchema,
  }),
  cancelEvent: defineEventRoute('POST', '/events/:id/cancel', 'Cancel an event'),
  joinEvent: defineEventRoute('POST', '/events/:id/join', 'Join an event'),
  leaveEvent: defineEventRoute('POST', '/events/:id/leave', 'Leave an event'),
  addSeatAlert: defineEventRoute('PUT', '/events/:id/seat-alert', 'Be notified of a free seat'),
  removeSeatAlert: defineEventRoute('DELETE', '/events/:id/seat-alert', 'Remove a seat alert'),
};

export const eventRefusals = {
  full: defineRefusal(409, 'event_full', {
    en: 'This event is full.',
    fr: 'Cet événement est complet.',
  }),
  notFull: defineRefusal(409, 'event_not_full', {
    en: 'A seat is free right now. Join the event to take it.',
    fr: 'Une place est libre. Inscris-toi pour la prendre.',
  }),
  started: defineRefusal(409, 'event_started', {
    en: 'This event has already started.',
    fr: 'Cet événement a déjà commencé.',
  }),
  cancelled: defineRefusal(409, 'event_cancelled', {
    en: 'This event was cancelled.',
    fr: 'Cet événement a été annulé.',
  }),
  organizerCannotLeave: defineRefusal(409, 'organizer_cannot_leave', {
    en: 'You organise this event. Cancel it if you cannot come.',
    fr: 'Tu organises cet événement. Annule-le si tu ne peux pas venir.',
  }),
  capacityBelowAttendance: defineRefusal(409, 'capacity_below_attendance', {
    en: 'More athletes than that have already joined.',
    fr: 'Il y a déjà plus d’inscrits que ça.',
  }),
  startInPast: defineRefusal(422, 'event_start_in_past', {
    en: 'That time has already passed. Choose a later one.',
    fr: 'Cet horaire est déjà passé. Choisis-en un autre.',
  }),
  nonexistentLocalTime: defineRefusal(422, 'nonexistent_local_time', {
    en: 'The clocks go forward that night and skip this time. Choose another.',
    fr: 'Cet horaire n’existe pas à cause du changement d’heure. Choisis-en un autre.',
  }),
};
