import { placeModerationRoutes, type PendingReport } from '@traction/core/api/placeModeration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useDecision } from '../../api/moderation';
import { Text } from '../Text';
import { DecisionCard } from './DecisionCard';
import { DetailField } from './DetailField';
import { NoticeSheet } from './NoticeSheet';
import { QUEUE_QUERY_OPTIONS, QueueList } from './QueueList';

function PendingReportCard({ item }: { item: PendingReport }): ReactElement {
  const { t } = useTranslation();
  const mutation = useDecision(placeModerationRoutes.decideReport);
  const [isApproving, setIsApproving] = useState(false);
  const params = { id: item.id };

  return (
    <DecisionCard
      queue="reports"
      item={item}
      mutation={mutation}
      onApprove={() => setIsApproving(true)}
      onReject={body => mutation.mutate({ params, body })}
    >
      <Text variant="subheading">{t(`places.report.kinds.${item.kind}`)}</Text>
      <DetailField label={t('moderation.note')} value={item.note} />
      {isApproving && (
        <NoticeSheet
          kind={item.kind}
          isLoading={mutation.isPending}
          onConfirm={notice => mutation.mutate({ params, body: { decision: 'approve', notice } })}
          onClose={() => setIsApproving(false)}
        />
      )}
    </DecisionCard>
  );
}

/** Problems that athletes reported at places. */
export function ReportQueue(): ReactElement {
  const query = useApiList(placeModerationRoutes.listReports, { query: {} }, QUEUE_QUERY_OPTIONS);
  return <QueueList query={query} card={PendingReportCard} />;
}
