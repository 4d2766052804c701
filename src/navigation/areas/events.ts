import type { ScreenRegistry } from '../screenRegistry';

export type EventsParams = {
  Event: { eventId: string };
  EventForm: { placeId?: string; eventId?: string } | undefined;
  Inbox: undefined;
};

export const eventsScreens: ScreenRegistry<EventsParams> = {};
