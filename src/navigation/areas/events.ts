import { EventFormScreen } from '../../screens/events/EventFormScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { InboxScreen } from '../../screens/events/InboxScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type EventsParams = {
  Event: { eventId: string };
  EventForm: { placeId?: string; eventId?: string } | undefined;
  Inbox: undefined;
};

export const eventsScreens: ScreenRegistry<EventsParams> = {
  Event: { component: EventScreen, linkPath: 'events/:eventId' },
  EventForm: { component: EventFormScreen, hidesTabBar: true },
  Inbox: { component: InboxScreen, linkPath: 'inbox' },
};
