import type { Exercise } from '@traction/core/api/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/format';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { Column, Row } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { useExerciseText } from '../useExerciseText';
import { DifficultyMeter } from './DifficultyMeter';

interface Props {
  exercise: Exercise;
  onSelect(exercise: Exercise): void;
}

/** An exercise in a list: its name, category, equipment and difficulty. */
export function ExerciseRow({ exercise, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { formatEquipment } = useExerciseText();
  const name = localizeText(exercise.name);
  const details = `${t(`common.categories.${exercise.category}`)} · ${formatEquipment(exercise.equipment)}`;
  return (
    <Card
      barColor={exercise.category}
      label={`${name}, ${details}`}
      onPress={() => onSelect(exercise)}
    >
      <Row $gap={space.x3}>
        <Column $fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="quiet">
            {details}
          </Text>
        </Column>
        {exercise.ownerId ? (
          <Tag label={t('training.catalog.ownTag')} color="action" />
        ) : (
          <DifficultyMeter difficulty={exercise.difficulty} color={exercise.category} />
        )}
      </Row>
    </Card>
  );
}
