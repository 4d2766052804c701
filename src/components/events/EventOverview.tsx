import type { EventDetail } from '@traction/core/api/events';
import { countFreeSeats } from '@traction/core/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { DateTile } from './DateTile';
import { EVENT_STATE_COLORS, type EventState } from './eventState';
import { useEventTime } from './useEventTime';

interface Props {
  event: EventDetail;
  state: EventState;
}

/** The main card of an event: title, time, description and seats. */
export function EventOverview({ event, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { relativeDay, fullDate, time } = useEventTime(event);
  const color = EVENT_STATE_COLORS[state];
  const seatsText = t('events.seatsTaken', {
    count: event.attendeeCount,
    capacity: event.capacity,
  });
  const stateText =
    state === 'open'
      ? t('events.freeSeats', { count: countFreeSeats(event) })
      : t(`events.states.${state}`);
  return (
    <Card glowColor={color} gap={space.x4}>
      <Column $gap={space.x2}>
        <Row $gap={space.x2} $wrap>
          <Tag label={stateText} color={color} />
          {relativeDay && <Tag label={relativeDay} />}
        </Row>
        <Text role="heading" variant="headline">
          {event.title}
        </Text>
      </Column>
      <Row $gap={space.x4}>
        <Column aria-hidden>
          <DateTile event={event} color={color} />
        </Column>
        <Column $fill $gap={2}>
          <Text variant="heading">{time}</Text>
          <Text color="quiet">{fullDate}</Text>
        </Column>
      </Row>
      {event.description ? <Text selectable>{event.description}</Text> : null}
      {state !== 'cancelled' && (
        <Column $gap={space.x2}>
          <ProgressBar
            label={seatsText}
            fraction={event.attendeeCount / event.capacity}
            color={color}
          />
          <Text aria-hidden variant="caption" color="quiet" tabular>
            {seatsText}
          </Text>
        </Column>
      )}
    </Card>
  );
}
