import { safetyRoutes } from '@traction/core/api/safety';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState } from '../EmptyState';
import { BlockIcon } from '../icons/BlockIcon';
import { ShieldIcon } from '../icons/ShieldIcon';
import { PagedList } from '../List';
import { ListGroup, ListRow } from '../ListRow';
import { ContentReportCard } from './ContentReportCard';

/** The moderators' queue of reported athletes and content. */
export function ContentReportQueue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const reports = useApiList(
    safetyRoutes.listContentReports,
    { query: {} },
    { persistence: 'none' },
  );
  return (
    <PagedList
      query={reports}
      getKey={report => report.id}
      renderItem={report => <ContentReportCard report={report} />}
      header={
        <ListGroup>
          <ListRow
            icon={BlockIcon}
            color="notice"
            title={t('safety.suspension.listTitle')}
            onPress={() => navigation.push('Suspensions')}
          />
        </ListGroup>
      }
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
