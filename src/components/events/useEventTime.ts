import { countDaysUntilEvent, type EventStart } from '@traction/core/events';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';

interface EventTime {
  /** "Today" or "Tomorrow", else null. */
  relativeDay: string | null;
  fullDate: string;
  /** Marked as local time when the phone is in another time zone. */
  time: string;
}

/** Formats an event's start in the time zone of its place. */
export function useEventTime(event: EventStart): EventTime {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { startsAt, utcOffsetMin } = event;
  const date = formatDate(startsAt, 'weekdayDate', utcOffsetMin);
  const time = formatDate(startsAt, 'time', utcOffsetMin);
  const isDeviceOffset = -new Date(startsAt).getTimezoneOffset() === utcOffsetMin;
  return {
    relativeDay: [t('events.today'), t('events.tomorrow')][countDaysUntilEvent(event)] ?? null,
    fullDate: date.charAt(0).toUpperCase() + date.slice(1),
    time: isDeviceOffset ? time : t('events.localTime', { time }),
  };
}
