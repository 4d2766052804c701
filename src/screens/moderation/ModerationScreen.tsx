import { useQueryClient } from '@tanstack/react-query';
import {
  moderationRoutes,
  moderationSummarySchema,
  type ModerationSummary,
} from '@traction/core/api/moderation';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateRoutes } from '../../api/hooks';
import { useModerationSummary } from '../../api/moderation';
import { RecordQueue } from '../../components/arena/RecordQueue';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { HistoryIcon } from '../../components/icons/HistoryIcon';
import { ShieldIcon } from '../../components/icons/ShieldIcon';
import { CorrectionQueue } from '../../components/moderation/CorrectionQueue';
import { formatQueueCount } from '../../components/moderation/formatQueueCount';
import { PhotoQueue } from '../../components/moderation/PhotoQueue';
import { PlaceQueue } from '../../components/moderation/PlaceQueue';
import { ReportQueue } from '../../components/moderation/ReportQueue';
import { Pill, PillScroller } from '../../components/Pill';
import { ContentReportQueue } from '../../components/safety/ContentReportQueue';
import { Screen } from '../../components/Screen';
import { useUser } from '../../context/AuthContext';
import type { ScreenProps } from '../../navigation/types';

type QueueName = keyof ModerationSummary;

const QUEUE_NAMES = moderationSummarySchema.keyof().options;

const QUEUE_COMPONENTS: Record<QueueName, ComponentType> = {
  records: RecordQueue,
  places: PlaceQueue,
  corrections: CorrectionQueue,
  photos: PhotoQueue,
  reports: ReportQueue,
  contentReports: ContentReportQueue,
};

/** The moderation queues, with the number of items waiting in each. */
export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const queryClient = useQueryClient();
  const summary = useModerationSummary();
  const [activeQueue, setActiveQueue] = useState(
    QUEUE_NAMES.find(queue => summary?.[queue]) ?? 'records',
  );
  const ActiveQueue = QUEUE_COMPONENTS[activeQueue];

  function selectQueue(queue: QueueName): void {
    setActiveQueue(queue);
    // Other moderators work at the same time, so the counts are read again with each queue.
    invalidateRoutes(queryClient, [moderationRoutes.getSummary]);
  }

  if (role !== 'moderator') {
    return (
      <Screen title={t('moderation.title')}>
        <EmptyState icon={ShieldIcon} title={t('moderation.forbidden')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('moderation.title')}
      actions={
        <IconButton
          icon={HistoryIcon}
          label={t('moderation.log.title')}
          onPress={() => navigation.navigate('ModerationLog')}
        />
      }
      toolbar={
        <PillScroller>
          {QUEUE_NAMES.map(queue => (
            <Pill
              key={queue}
              role="radio"
              label={[
                t(`moderation.queues.${queue}`),
                summary?.[queue] && formatQueueCount(summary[queue]),
              ]
                .filter(Boolean)
                .join(' · ')}
              isSelected={queue === activeQueue}
              onPress={() => selectQueue(queue)}
            />
          ))}
        </PillScroller>
      }
    >
      <ActiveQueue />
    </Screen>
  );
}
