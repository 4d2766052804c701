import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import type { QueueEntry } from '../../storage/offlineQueue';
import { Banner } from '../Banner';
import { ClockIcon } from '../icons/ClockIcon';
import { WarningIcon } from '../icons/WarningIcon';

function getEntrySubject({ kind, request }: QueueEntry): 'checkIn' | 'review' | 'deletion' {
  if (kind === 'checkIn') return 'checkIn';
  return request.method === 'DELETE' ? 'deletion' : 'review';
}

/** Shows that a review or a check-in waits in the offline queue, or why the server refused it. */
export function QueueEntryBanner({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const { showError } = useToast();
  const subject = getEntrySubject(entry);

  if (!entry.refusal) {
    return (
      <Banner
        icon={ClockIcon}
        color="data"
        title={t(`places.queue.queued.${subject}`)}
        message={t('places.queue.message')}
      />
    );
  }
  return (
    <Banner
      icon={WarningIcon}
      color="destructive"
      title={t(`places.queue.refused.${subject}`)}
      message={entry.refusal.message}
      action={{
        label: t('common.discard.confirm'),
        onPress: () => queue.discard(entry.key).catch(showError),
      }}
    />
  );
}
