import { eventRoutes } from '@traction/core/api/events';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventMutation } from '../../api/events';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';

interface Props {
  eventId: string;
}

/** Lets the organizer cancel an event, after a confirmation. */
export function CancelEventButton({ eventId }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useEventMutation(eventRoutes.cancelEvent);
  return (
    <>
      <Button
        label={t('events.cancel.action')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('events.cancel.title')}
          message={t('events.cancel.message')}
          confirmLabel={t('events.cancel.action')}
          cancelLabel={t('events.cancel.keep')}
          isDestructive
          isLoading={cancellation.isPending}
          onConfirm={() => cancellation.mutate({ params: { id: eventId } })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
