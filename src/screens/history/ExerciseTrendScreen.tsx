import type { WorkoutSet } from '@traction/core/api/sessions';
import {
  buildExerciseTrend,
  selectRecentEntries,
  type TrendEntry,
} from '@traction/core/history/trend';
import { getMeasureUnit } from '@traction/core/workout/setValues';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EmptyTrend } from '../../components/history/trends/EmptyTrend';
import { LockedTrends } from '../../components/history/trends/LockedTrends';
import { TrendChartCard } from '../../components/history/trends/TrendChartCard';
import { TrendRow } from '../../components/history/trends/TrendRow';
import { useToday } from '../../components/history/useToday';
import { CalendarIcon } from '../../components/icons/CalendarIcon';
import { TrophyIcon } from '../../components/icons/TrophyIcon';
import { IconTile } from '../../components/IconTile';
import { Column, Divider, Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Metric } from '../../components/Metric';
import { Screen, ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useExerciseText } from '../../components/workout/useExerciseText';
import { useSetFormatter } from '../../components/workout/useSetFormatter';
import { useHistory } from '../../context/HistoryContext';
import { useAllEntries } from '../../context/useHistoryEntries';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { useProGate } from '../../navigation/useProGate';
import { space } from '../../theme';

const PERIOD_DAYS = { month: 30, quarter: 90, year: 365, all: Infinity };
type Period = keyof typeof PERIOD_DAYS;
const PERIODS = Object.keys(PERIOD_DAYS) as Period[];

interface TrendListProps {
  trend: TrendEntry[];
  bestSet: WorkoutSet;
}

function TrendList({ trend, bestSet }: TrendListProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatSet = useSetFormatter();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('quarter');

  const valueKey = getMeasureUnit(bestSet) === 'reps' ? 'common.reps' : 'common.seconds';
  const formatValue = (count: number) => t(valueKey, { count });
  const entries = selectRecentEntries(trend, PERIOD_DAYS[period], today);
  const monthTotal = selectRecentEntries(trend, PERIOD_DAYS.month, today).reduce(
    (total, entry) => total + entry.totalValue,
    0,
  );
  const quarterBests = selectRecentEntries(trend, PERIOD_DAYS.quarter, today).filter(
    entry => entry.hasBest,
  );

  const header = (
    <Column $gap={space.x3}>
      <Card>
        <Row $gap={space.x3}>
          <IconTile icon={TrophyIcon} color="record" />
          <Column $fill>
            <Metric
              label={t('history.trends.allTimeBest')}
              value={formatSet(bestSet)}
              color="record"
            />
          </Column>
        </Row>
        <Divider />
        <Row $gap={space.x3} $wrap>
          <Metric
            label={t('history.trends.recentTotal', { count: PERIOD_DAYS.month })}
            value={formatValue(monthTotal)}
          />
          <Metric
            label={t('history.trends.recentBests', { count: PERIOD_DAYS.quarter })}
            value={formatNumber(quarterBests.length)}
          />
        </Row>
      </Card>
      <SegmentedControl<Period>
        label={t('history.trends.period')}
        options={PERIODS.map(value => ({ value, label: t(`history.trends.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {entries.length > 0 && (
        <>
          <TrendChartCard key={entries.length} entries={entries} formatValue={formatValue} />
          <SectionLabel title={t('history.workouts')} count={entries.length} />
        </>
      )}
    </Column>
  );

  return (
    <List
      data={[...entries].reverse()}
      keyExtractor={entry => entry.sessionId}
      renderItem={({ item }) => <TrendRow entry={item} formatValue={formatValue} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={CalendarIcon}
          title={t('history.trends.emptyPeriod')}
          action={{ label: t('history.trends.showAll'), onPress: () => setPeriod('all') }}
        />
      }
    />
  );
}

/** One exercise over time, for Pro athletes. It is computed on the phone, so it works offline. */
export function ExerciseTrendScreen({ route }: ScreenProps<'ExerciseTrend'>): ReactElement {
  const { exerciseId } = route.params;
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const { isPro } = useProGate();
  const [bestSet] = useHistory().getBestSets(exerciseId);
  const entries = useAllEntries();
  const trend = useMemo(
    () => entries && buildExerciseTrend(entries, exerciseId),
    [entries, exerciseId],
  );
  if (!isPro) return <LockedTrends />;

  const headerProps = { eyebrow: t('history.trends.eyebrow'), title: getExerciseName(exerciseId) };
  if (!bestSet || !trend) {
    return (
      <ScrollScreen {...headerProps}>
        {bestSet ? <Skeleton heights={[80, 48, 280]} /> : <EmptyTrend />}
      </ScrollScreen>
    );
  }
  return (
    <Screen {...headerProps}>
      <TrendList trend={trend} bestSet={bestSet} />
    </Screen>
  );
}
