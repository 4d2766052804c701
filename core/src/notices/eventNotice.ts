import { MINUTE_MS } from '../duration';
import type { EventStart } from '../events';
import { buildAppLink } from '../links';
import type { LocalizedText } from '../locale';
import { INBOX_LINK, joinTexts, type Notice, type NoticeContent, type PayloadOf } from './notice';

const TITLES: Record<PayloadOf<'event'>['change'], LocalizedText> = {
  updated: { en: 'Event changed', fr: 'Événement modifié' },
  cancelled: { en: 'Event cancelled', fr: 'Événement annulé' },
  reminder: { en: 'Your event starts soon', fr: 'Ton événement commence bientôt' },
  seat_opened: { en: 'A seat has opened', fr: 'Une place s’est libérée' },
};

const DELETED_EVENT_BODY: LocalizedText = {
  en: 'One of your events is no longer available.',
  fr: 'Un de tes événements n’est plus disponible.',
};

const START_FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
};
const ENGLISH_START_FORMAT = new Intl.DateTimeFormat('en', START_FORMAT_OPTIONS);
const FRENCH_START_FORMAT = new Intl.DateTimeFormat('fr', START_FORMAT_OPTIONS);

function formatStart({ startsAt, utcOffsetMin }: EventStart): LocalizedText {
  const localTimeMs = Date.parse(startsAt) + utcOffsetMin * MINUTE_MS;
  return {
    en: ENGLISH_START_FORMAT.format(localTimeMs),
    fr: FRENCH_START_FORMAT.format(localTimeMs),
  };
}

export function describeEventNotice(
  { change, eventId }: PayloadOf<'event'>,
  { event, placeName }: Notice,
): NoticeContent {
  if (!event) return { title: TITLES[change], body: DELETED_EVENT_BODY, link: INBOX_LINK };
  const details = joinTexts([formatStart(event), placeName]);
  return {
    title: TITLES[change],
    body: { en: `${event.title}\n${details.en}`, fr: `${event.title}\n${details.fr}` },
    link: buildAppLink('events', eventId),
  };
}
