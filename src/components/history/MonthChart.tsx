import { shiftMonth } from '@traction/core/history/calendar';
import type { MonthSummary } from '@traction/core/history/monthSummary';
import { convertFromKg } from '@traction/core/workout/load';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../context/HistoryContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useFormatters } from '../../i18n/format';
import { Card } from '../Card';
import { BarChart } from '../charts/BarChart';
import { Column } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

const MONTH_COUNT = 6;
const MEASURES = ['sessions', 'volume', 'minutes'] as const;
type Measure = (typeof MEASURES)[number];

const VALUE_KEYS = {
  sessions: 'history.workoutCount',
  volume: 'common.reps',
  minutes: 'history.chart.minuteCount',
} as const;

function getMeasureValue(summary: MonthSummary, measure: Measure): number {
  if (measure === 'sessions') return summary.sessionCount;
  return measure === 'volume' ? summary.totalReps : Math.round(summary.durationSec / 60);
}

interface Props {
  month: string;
}

/** Sessions, volume or minutes for `month` and the five before it. */
export function MonthChart({ month }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const { weightUnit } = usePreferences().preferences;
  const { getMonthSummary } = useHistory();
  const [measure, setMeasure] = useState<Measure>('volume');

  const bars = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const barMonth = shiftMonth(month, index + 1 - MONTH_COUNT);
    const value = getMeasureValue(getMonthSummary(barMonth), measure);
    return {
      value,
      label: formatDate(`${barMonth}-01`, 'shortMonth', 0),
      reading: `${formatDate(`${barMonth}-01`, 'monthYear', 0)}, ${t(VALUE_KEYS[measure], { count: value })}`,
    };
  });

  const summary = getMonthSummary(month);
  const weight = `${formatNumber(convertFromKg(summary.loadVolumeKg, weightUnit))}\u00a0${weightUnit}`;
  const volumeDetails = [
    summary.totalHoldSec > 0 &&
      t('history.chart.held', { duration: formatDuration(summary.totalHoldSec) }),
    summary.loadVolumeKg > 0 && t('history.chart.loadVolume', { weight }),
  ].filter(Boolean);
  const showsVolumeDetails = measure === 'volume' && volumeDetails.length > 0;

  return (
    <Card>
      <SegmentedControl<Measure>
        label={t('history.chart.label')}
        options={MEASURES.map(value => ({ value, label: t(`history.chart.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <Column accessible>
        <Text variant="headline" tabular>
          {t(VALUE_KEYS[measure], { count: getMeasureValue(summary, measure) })}
        </Text>
        <Text variant="caption" color="quiet">
          {showsVolumeDetails
            ? volumeDetails.join(' · ')
            : formatDate(`${month}-01`, 'monthYear', 0)}
        </Text>
      </Column>
      <BarChart bars={bars} reading={bars.map(bar => bar.reading).join('. ')} />
    </Card>
  );
}
