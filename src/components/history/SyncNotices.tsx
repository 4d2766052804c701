import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueEntries } from '../../context/AccountContext';
import { selectSessionEntries } from '../../storage/history/queuedChanges';
import { Banner } from '../Banner';
import { ClockIcon } from '../icons/ClockIcon';
import { RefusalBanner } from './RefusalBanner';

/** What is waiting to be sent, and what the server refused. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const entries = selectSessionEntries(useQueueEntries());
  const refusedEntries = entries.filter(entry => entry.refusal);
  const waitingCount = entries.length - refusedEntries.length;
  return (
    <>
      {refusedEntries.map(entry => (
        <RefusalBanner key={entry.key} entry={entry} />
      ))}
      {waitingCount > 0 && (
        <Banner
          icon={ClockIcon}
          color="data"
          message={t('history.sync.waitingCount', { count: waitingCount })}
        />
      )}
    </>
  );
}
