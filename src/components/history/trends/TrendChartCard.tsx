import type { TrendEntry } from '@traction/core/history/trend';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/format';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { TrendChart } from '../../charts/TrendChart';
import { Column, Divider, Row } from '../../Layout';
import { Metric } from '../../Metric';
import { Pill } from '../../Pill';
import { Text } from '../../Text';
import { useLoadFormatter } from '../../workout/useSetFormatter';

const MEASURES = ['bestSet', 'load'] as const;

interface Props {
  /** Oldest first. */
  entries: TrendEntry[];
  formatValue(value: number): string;
}

/** The best set or the load as a line, over each workout's total as bars. */
export function TrendChartCard({ entries, formatValue }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatLoad = useLoadFormatter();
  const hasLoadChanged = new Set(entries.map(entry => entry.maxLoadKg)).size > 1;
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>(
    hasLoadChanged ? 'load' : 'bestSet',
  );
  const [selectedIndex, setSelectedIndex] = useState(entries.length - 1);

  const formatLineValue = measure === 'load' ? formatLoad : formatValue;
  const points = entries.map(entry => ({
    label: formatDate(entry.startedAt, 'date', entry.utcOffsetMin),
    lineValue: measure === 'load' ? entry.maxLoadKg : entry.bestValue,
    barValue: entry.totalValue,
    isBest: entry.hasBest,
  }));
  const formatPoint = (index: number) => formatLineValue(points.at(index)?.lineValue ?? 0);
  const measureLabel = t(`history.trends.${measure}`);
  const selected = entries[selectedIndex];

  return (
    <Card>
      {hasLoadChanged && (
        <Row $gap={space.x2} $wrap>
          {MEASURES.map(option => (
            <Pill
              key={option}
              role="radio"
              label={t(`history.trends.${option}`)}
              isSelected={option === measure}
              onPress={() => setMeasure(option)}
            />
          ))}
        </Row>
      )}
      <TrendChart
        points={points}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        formatLineValue={formatLineValue}
        reading={t('history.trends.chartLabel', {
          measure: measureLabel,
          first: formatPoint(0),
          last: formatPoint(-1),
        })}
      />
      <Divider />
      {selected && (
        <Column $gap={space.x1}>
          <Text variant="eyebrow" color="quiet">
            {formatDate(selected.startedAt, 'date', selected.utcOffsetMin)}
          </Text>
          <Row $gap={space.x3} $wrap>
            <Metric label={measureLabel} value={formatPoint(selectedIndex)} color="action" />
            <Metric
              label={t('history.trends.total')}
              value={formatValue(selected.totalValue)}
              color="data"
            />
          </Row>
        </Column>
      )}
    </Card>
  );
}
