import type { EventDetail } from '@traction/core/api/events';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { AthleteRow } from '../people/AthleteRow';
import { SectionLabel } from '../SectionLabel';

const COLLAPSED_ATTENDEE_COUNT = 8;

interface Props {
  event: EventDetail;
}

/** Who is coming, in joining order. */
export function EventAttendees({ event }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const attendees = isExpanded
    ? event.attendees
    : event.attendees.slice(0, COLLAPSED_ATTENDEE_COUNT);
  return (
    <Column $gap={space.x2}>
      <SectionLabel title={t('events.attendees')} count={event.attendeeCount} />
      <Card>
        {attendees.map(attendee => (
          <AthleteRow
            key={attendee.id}
            athlete={attendee}
            subtitle={attendee.id === event.organizerId ? t('events.organizer') : undefined}
          />
        ))}
        {attendees.length < event.attendees.length && (
          <Button
            label={t('common.seeAll')}
            variant="secondary"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Column>
  );
}
