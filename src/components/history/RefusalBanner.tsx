import { sessionSchema } from '@traction/core/api/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { QueueEntry } from '../../storage/offlineQueue';
import { Banner } from '../Banner';
import { WarningIcon } from '../icons/WarningIcon';

interface Props {
  entry: QueueEntry;
}

/** Why the server refused a queued workout change, with the way to correct or resend it. */
export function RefusalBanner({ entry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const { showError } = useToast();
  const navigation = useStackNavigation();
  if (!entry.refusal) return null;

  const sessionId = sessionSchema.safeParse(entry.request.body).data?.id;
  const action = sessionId
    ? {
        label: t('history.sync.correct'),
        onPress: () => navigation.navigate('EditSession', { sessionId }),
      }
    : { label: t('common.retry'), onPress: () => queue.retry(entry.key).catch(showError) };
  return (
    <Banner
      icon={WarningIcon}
      color="destructive"
      title={t('history.sync.refused')}
      message={entry.refusal.message}
      action={action}
    />
  );
}
