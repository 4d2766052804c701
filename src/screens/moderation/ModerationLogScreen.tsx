import { moderationRoutes, type LogEntry } from '@traction/core/api/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HistoryIcon } from '../../components/icons/HistoryIcon';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/format';
import { space, type ColorName } from '../../theme';

const ACTION_COLORS: Record<string, ColorName> = {
  approve: 'action',
  lower: 'notice',
  reject: 'destructive',
  revoke: 'destructive',
  suspend: 'destructive',
};

function LogEntryCard({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, formatReason } = useFormatters();
  const color = ACTION_COLORS[entry.action] ?? 'data';
  return (
    <Card barColor={color} gap={space.x1}>
      <Row $wrap $gap={space.x2} $justify="space-between">
        <Text variant="eyebrow" color="quiet">
          {t(`moderation.log.queues.${entry.queue}`, { defaultValue: entry.queue })}
        </Text>
        <Tag
          color={color}
          label={t(`moderation.log.actions.${entry.action}`, { defaultValue: entry.action })}
        />
      </Row>
      {entry.targetName ? <Text variant="bodyStrong">{entry.targetName}</Text> : null}
      {entry.reason ? (
        <Text variant="caption">
          {t('places.submissions.reason', { reason: formatReason(entry.reason) })}
        </Text>
      ) : null}
      <Text variant="caption" color="quiet">
        {entry.moderatorName ?? t('common.formerAthlete')} · {formatRelativeTime(entry.createdAt)}
      </Text>
    </Card>
  );
}

/** Who decided what, newest first. */
export function ModerationLogScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiList(moderationRoutes.listLog, { query: {} }, { persistence: 'none' });
  return (
    <Screen title={t('moderation.log.title')}>
      <PagedList
        query={query}
        gap={space.x2}
        getKey={entry => entry.id}
        renderItem={entry => <LogEntryCard entry={entry} />}
        empty={
          <EmptyState
            icon={HistoryIcon}
            title={t('moderation.log.emptyTitle')}
            message={t('moderation.log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
