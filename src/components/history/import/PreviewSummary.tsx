import { getSessionDay } from '@traction/core/history/calendar';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/format';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { EmptyState } from '../../EmptyState';
import { DocumentIcon } from '../../icons/DocumentIcon';
import { Row } from '../../Layout';
import { Metric } from '../../Metric';
import { Text } from '../../Text';
import type { CsvPreview } from './useCsvPreview';

interface Props {
  preview: CsvPreview;
}

/** How many workouts, sets and exercises a file would add. */
export function PreviewSummary({
  preview: { workouts, newWorkouts, matches },
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const days = useMemo(() => newWorkouts.map(getSessionDay).sort(), [newWorkouts]);
  const duplicateCount = workouts.length - newWorkouts.length;
  const duplicateText = t('workoutImport.duplicateCount', { count: duplicateCount });

  if (newWorkouts.length === 0) {
    return (
      <EmptyState
        icon={DocumentIcon}
        title={t('workoutImport.nothingNew')}
        message={duplicateCount > 0 ? duplicateText : t('workoutImport.noWorkouts')}
      />
    );
  }

  const boundaryDays = [...new Set([...days.slice(0, 1), ...days.slice(-1)])];
  const setCount = matches.reduce((total, match) => total + match.setCount, 0);
  return (
    <Card glowColor="action">
      <Text variant="captionStrong">
        {boundaryDays.map(day => formatDate(day, 'date', 0)).join(' – ')}
      </Text>
      <Row $gap={space.x3} $wrap>
        <Metric label={t('history.workouts')} value={formatNumber(newWorkouts.length)} />
        <Metric
          label={t('history.session.sets', { count: setCount })}
          value={formatNumber(setCount)}
        />
        <Metric label={t('history.editor.exercises')} value={formatNumber(matches.length)} />
      </Row>
      {duplicateCount > 0 && (
        <Text variant="caption" color="quiet">
          {duplicateText}
        </Text>
      )}
    </Card>
  );
}
