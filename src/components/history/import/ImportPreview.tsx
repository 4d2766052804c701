import { WEIGHT_UNITS, type WeightUnit } from '@traction/core/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { Column } from '../../Layout';
import { List } from '../../List';
import { SectionLabel } from '../../SectionLabel';
import { SegmentedControl } from '../../SegmentedControl';
import { Text } from '../../Text';
import { MatchRow } from './MatchRow';
import { PreviewSummary } from './PreviewSummary';
import { RowIssueList } from './RowIssueList';
import type { CsvPreview } from './useCsvPreview';

interface Props {
  preview: CsvPreview;
  unit: WeightUnit;
  onChangeUnit(unit: WeightUnit): void;
  onChangeMatch(key: string, exerciseId: string | null): void;
}

/** What was found in a file, with the choices to make before importing it. */
export function ImportPreview({ preview, unit, onChangeUnit, onChangeMatch }: Props): ReactElement {
  const { t } = useTranslation();
  const { matches, skippedRows, warnings, needsUnit } = preview;
  const hasNewWorkouts = preview.newWorkouts.length > 0;

  const header = (
    <Column $gap={space.x3}>
      <PreviewSummary preview={preview} />
      {hasNewWorkouts && needsUnit && (
        <Card>
          <Column $gap={2}>
            <Text variant="bodyStrong">{t('workoutImport.unit.title')}</Text>
            <Text variant="caption" color="quiet">
              {t('workoutImport.unit.hint')}
            </Text>
          </Column>
          <SegmentedControl
            role="radio"
            label={t('workoutImport.unit.title')}
            options={WEIGHT_UNITS.map(value => ({
              value,
              label: t(`workoutImport.unit.${value}`),
            }))}
            value={unit}
            onChange={onChangeUnit}
          />
        </Card>
      )}
      <RowIssueList
        title={t('workoutImport.skippedCount', { count: skippedRows.length })}
        issues={skippedRows}
      />
      <RowIssueList
        title={t('workoutImport.warningCount', { count: warnings.length })}
        issues={warnings}
      />
      {hasNewWorkouts && (
        <Column $gap={space.x1}>
          <SectionLabel title={t('workoutImport.matches')} count={matches.length} />
          <Text variant="caption" color="quiet">
            {t('workoutImport.matchHint')}
          </Text>
        </Column>
      )}
    </Column>
  );

  return (
    <List
      data={matches}
      gap={space.x2}
      keyExtractor={match => match.key}
      renderItem={({ item }) => (
        <MatchRow match={item} onChange={exerciseId => onChangeMatch(item.key, exerciseId)} />
      )}
      ListHeaderComponent={header}
    />
  );
}
