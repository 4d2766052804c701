import { safetyRoutes } from '@traction/core/api/safety';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { EmptyState } from '../EmptyState';
import { ShieldIcon } from '../icons/ShieldIcon';
import { PagedList } from '../List';
import { Text } from '../Text';

/** The moderators' queue of reported athletes and content. */
export function ContentReportQueue(): ReactElement {
  const { t } = useTranslation();
  const reports = useApiList(
    safetyRoutes.listContentReports,
    { query: {} },
    { persistence: 'none' },
  );
  return (
    <PagedList
      query={reports}
      getKey={report => report.id}
      renderItem={report => <Text>{report.excerpt}</Text>}
      empty={
        <EmptyState
          icon={ShieldIcon}
          title={t('safety.queue.emptyTitle')}
          message={t('safety.queue.emptyMessage')}
        />
      }
    />
  );
}
