import { getDayOfMonth, getSessionDay } from '@traction/core/history/calendar';
import type { HistoryEntry } from '@traction/core/history/digest';
import { computeTotals, getDurationSec, listExerciseIds } from '@traction/core/history/totals';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useSessionQueueEntry } from '../../api/sessions';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { radius, space } from '../../theme';
import { Card } from '../Card';
import { ClockIcon } from '../icons/ClockIcon';
import { TrophyIcon } from '../icons/TrophyIcon';
import { WarningIcon } from '../icons/WarningIcon';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { useExerciseText } from '../workout/useExerciseText';
import { useSessionTitle } from './useSessionTitle';

interface Props {
  entry: HistoryEntry;
}

/** One workout of the History list. */
export const SessionCard = memo(function SessionCardContent({
  entry: { session, bestSetIndexes },
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { getExerciseName } = useExerciseText();
  const getSessionTitle = useSessionTitle();
  const navigation = useStackNavigation();
  const queueEntry = useSessionQueueEntry(session);
  const { setCount, totalReps, totalHoldSec } = computeTotals(session.sets);
  const durationSec = getDurationSec(session);
  const figures = [
    durationSec > 0 && formatDuration(durationSec),
    t('common.sets', { count: setCount }),
    totalReps > 0
      ? t('common.reps', { count: totalReps })
      : t('history.chart.held', { duration: formatDuration(totalHoldSec) }),
  ];
  const bestCount = bestSetIndexes.length;

  return (
    <Card
      padding={space.x3}
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    >
      <Row $gap={space.x3} $align="flex-start">
        <DateTile $align="center">
          <Text variant="micro" color="quiet" maxFontSizeMultiplier={1.3}>
            {formatDate(session.startedAt, 'weekday', session.utcOffsetMin)}
          </Text>
          <Text variant="heading" tabular maxFontSizeMultiplier={1.3}>
            {getDayOfMonth(getSessionDay(session))}
          </Text>
        </DateTile>
        <Column $fill $gap={space.x2}>
          <Column>
            <Text variant="bodyStrong" numberOfLines={2}>
              {getSessionTitle(session)}
            </Text>
            <Text variant="caption">{figures.filter(Boolean).join(' · ')}</Text>
            <Text variant="caption" color="quiet" numberOfLines={1}>
              {listExerciseIds(session.sets).map(getExerciseName).join(', ')}
            </Text>
          </Column>
          {(bestCount > 0 || queueEntry) && (
            <Row $gap={space.x1} $wrap>
              {bestCount > 0 && (
                <Tag
                  icon={TrophyIcon}
                  color="record"
                  label={t('history.bestCount', { count: bestCount })}
                />
              )}
              {queueEntry?.refusal && (
                <Tag icon={WarningIcon} color="destructive" label={t('history.sync.refused')} />
              )}
              {queueEntry?.refusal === null && (
                <Tag icon={ClockIcon} color="data" label={t('history.sync.waiting')} />
              )}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
});

const DateTile = styled(Column)`
  min-width: 52px;
  padding: ${space.x2}px ${space.x1}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
