import type { EventSummary } from '@traction/core/api/events';
import { countFreeSeats } from '@traction/core/events';
import { computeDistanceMeters } from '@traction/core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useUser } from '../../context/AuthContext';
import { usePosition } from '../../context/PositionContext';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { MIN_TARGET_SIZE, space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Divider, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AttendeeAvatars } from './AttendeeAvatars';
import { DateTile } from './DateTile';
import { EVENT_STATE_COLORS, getEventState } from './eventState';
import { useAttendance } from './useAttendance';
import { useEventTime } from './useEventTime';

interface Props {
  event: EventSummary;
  showsPlace?: boolean;
}

/** An event in a list. The upper part opens it; the lower part has its seats and Join. */
export function EventCard({ event, showsPlace = true }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDistance, formatPlaceName } = useFormatters();
  const { position } = usePosition();
  const { relativeDay, time } = useEventTime(event);
  const { joinEvent, isPending } = useAttendance(event.id);
  const state = getEventState(event, useUser().id);

  const distance = position && formatDistance(computeDistanceMeters(position, event.place));
  const placeText = [distance, formatPlaceName(event.place)].filter(Boolean).join(' · ');
  return (
    <Card padding={0} gap={0}>
      <Summary onPress={() => navigation.push('Event', { eventId: event.id })}>
        <DateTile event={event} color={EVENT_STATE_COLORS[state]} />
        <Column $fill $gap={2}>
          <Text variant="captionStrong" color="quiet">
            {relativeDay ? `${relativeDay} · ${time}` : time}
          </Text>
          <Text variant="subheading" numberOfLines={3}>
            {event.title}
          </Text>
          {showsPlace && (
            <Text variant="caption" color="quiet" numberOfLines={2}>
              {placeText}
            </Text>
          )}
        </Column>
      </Summary>
      <Divider />
      <Footer $gap={space.x2}>
        <Seats $fill $wrap>
          <AttendeeAvatars attendees={event.attendees} />
          <Text variant="caption" color="quiet" tabular>
            {state === 'open'
              ? t('events.freeSeats', { count: countFreeSeats(event) })
              : t('events.attendeeCount', { count: event.attendeeCount })}
          </Text>
        </Seats>
        {state === 'open' ? (
          <Button
            label={t('events.join')}
            aria-label={t('events.joinNamed', { title: event.title })}
            isCompact
            isLoading={isPending}
            onPress={joinEvent}
          />
        ) : (
          <Tag label={t(`events.states.${state}`)} color={EVENT_STATE_COLORS[state]} />
        )}
      </Footer>
    </Card>
  );
}

const Summary = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 14px;
  padding: ${space.x3}px ${space.x4}px;
`;

const Footer = styled(Row)`
  min-height: ${MIN_TARGET_SIZE + 2 * space.x2}px;
  padding: ${space.x2}px ${space.x4}px;
`;

const Seats = styled(Row)`
  column-gap: ${space.x2}px;
`;
