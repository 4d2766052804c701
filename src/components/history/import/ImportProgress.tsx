import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../EmptyState';
import { DownloadIcon } from '../../icons/DownloadIcon';
import { ProgressBar } from '../../ProgressBar';
import { ScrollScreen } from '../../Screen';

interface Props {
  done: number;
  total: number;
}

/** The screen of a running import. */
export function ImportProgress({ done, total }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('workoutImport.title')}>
      <EmptyState
        icon={DownloadIcon}
        title={t('workoutImport.importing')}
        message={t('workoutImport.progress', { done, total })}
      />
      <ProgressBar label={t('workoutImport.importing')} fraction={done / total} />
    </ScrollScreen>
  );
}
