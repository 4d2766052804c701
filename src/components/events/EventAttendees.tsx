import type { EventDetail } from '@traction/core/api/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { AthleteRow } from '../people/AthleteRow';
import { SectionLabel } from '../SectionLabel';

interface Props {
  event: EventDetail;
}

/** Who is coming, in joining order. */
export function EventAttendees({ event }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column $gap={space.x2}>
      <SectionLabel title={t('events.attendees')} count={event.attendeeCount} />
      <Card>
        {event.attendees.map(attendee => (
          <AthleteRow
            key={attendee.id}
            athlete={attendee}
            subtitle={attendee.id === event.organizerId ? t('events.organizer') : undefined}
          />
        ))}
      </Card>
    </Column>
  );
}
