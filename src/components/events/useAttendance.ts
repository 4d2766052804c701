import { eventRefusals, eventRoutes } from '@traction/core/api/events';
import { useTranslation } from 'react-i18next';
import { isRefusal, matchesRefusal } from '../../api/errors';
import { useEventMutation } from '../../api/events';
import { useRequestPushPermission } from '../../api/notifications';
import { useToast } from '../../context/ToastContext';
import { describeError } from '../../i18n/describeError';

interface Attendance {
  isPending: boolean;
  joinEvent(): void;
  addSeatAlert(): void;
  removeSeatAlert(): void;
}

/** The actions of an athlete who has no seat yet. */
export function useAttendance(eventId: string): Attendance {
  const { t, i18n } = useTranslation();
  const { showToast, showError } = useToast();
  const requestPushPermission = useRequestPushPermission();
  const input = { params: { id: eventId } };

  const alertRemoval = useEventMutation(eventRoutes.removeSeatAlert);
  const alertCreation = useEventMutation(eventRoutes.addSeatAlert, {
    onSuccess: () => confirmAction(t('events.seatAlert.added')),
  });
  const joining = useEventMutation(eventRoutes.joinEvent, {
    onSuccess: () => confirmAction(t('events.joined')),
    onError: showJoinError,
  });

  // Both actions promise a notification, which makes this the moment to ask for permission.
  function confirmAction(message: string): void {
    showToast({ message });
    requestPushPermission();
  }

  function showJoinError(error: Error): void {
    if (matchesRefusal(error, eventRefusals.full)) {
      const action = { label: t('events.seatAlert.addShort'), onPress: addSeatAlert };
      showToast({ message: describeError(error, i18n), tone: 'error', action });
    } else {
      showError(error, isRefusal(error) ? undefined : joinEvent);
    }
  }

  function joinEvent(): void {
    joining.mutate(input);
  }

  function addSeatAlert(): void {
    alertCreation.mutate(input);
  }

  return {
    isPending: joining.isPending || alertCreation.isPending || alertRemoval.isPending,
    joinEvent,
    addSeatAlert,
    removeSeatAlert: () => alertRemoval.mutate(input),
  };
}
