import { eventRoutes, type EventDetail } from '@traction/core/api/events';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventMutation } from '../../api/events';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { BellIcon } from '../icons/BellIcon';
import { EditIcon } from '../icons/EditIcon';
import type { EventState } from './eventState';
import { useAttendance } from './useAttendance';

interface Props {
  event: EventDetail;
  state: Exclude<EventState, 'cancelled' | 'started'>;
}

function LeaveButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaving = useEventMutation(eventRoutes.leaveEvent);
  return (
    <>
      <Button
        label={t('events.leave.action')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('events.leave.title')}
          message={t('events.leave.message')}
          confirmLabel={t('events.leave.action')}
          cancelLabel={t('events.leave.keep')}
          isDestructive
          isLoading={leaving.isPending}
          onConfirm={() => leaving.mutate({ params: { id: eventId } })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The footer button of an upcoming event. */
export function EventMainAction({ event, state }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isPending, joinEvent, addSeatAlert, removeSeatAlert } = useAttendance(event.id);
  switch (state) {
    case 'open':
      return <Button label={t('events.join')} isLoading={isPending} onPress={joinEvent} />;
    case 'attending':
      return <LeaveButton eventId={event.id} />;
    case 'organizing':
      return (
        <Button
          label={t('events.edit')}
          icon={EditIcon}
          variant="secondary"
          onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
        />
      );
    case 'full':
      return (
        <Button
          label={t(event.hasSeatAlert ? 'events.seatAlert.remove' : 'events.seatAlert.add')}
          icon={BellIcon}
          variant={event.hasSeatAlert ? 'secondary' : 'primary'}
          isLoading={isPending}
          onPress={event.hasSeatAlert ? removeSeatAlert : addSeatAlert}
        />
      );
  }
}
