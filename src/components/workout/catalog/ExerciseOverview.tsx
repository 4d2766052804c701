import type { Exercise } from '@traction/core/api/training';
import { MAX_DIFFICULTY } from '@traction/core/catalog/movement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/format';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { PersonIcon } from '../../icons/PersonIcon';
import { EQUIPMENT_ICONS } from '../../icons/placeIcons';
import { IconTile } from '../../IconTile';
import { Column, Divider, Row } from '../../Layout';
import { Text } from '../../Text';
import { useExerciseText } from '../useExerciseText';
import { DifficultyMeter } from './DifficultyMeter';

interface Props {
  exercise: Exercise;
}

/** What an exercise needs and how to do it. */
export function ExerciseOverview({ exercise }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { formatEquipment } = useExerciseText();
  const { category, equipment, difficulty, unit } = exercise;
  const [mainEquipment] = equipment;
  const cues = exercise.cues[locale];
  const isRated = exercise.ownerId === null;
  const details = [
    t(`training.units.${unit}`),
    isRated && t('training.exercise.difficulty', { level: difficulty, max: MAX_DIFFICULTY }),
  ];

  return (
    <Card glowColor={category}>
      <Row $gap={space.x3}>
        <IconTile
          icon={mainEquipment ? EQUIPMENT_ICONS[mainEquipment] : PersonIcon}
          color={category}
          size={52}
        />
        <Column $fill>
          <Text variant="subheading">{formatEquipment(equipment)}</Text>
          <Text variant="caption" color="quiet">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {isRated && <DifficultyMeter difficulty={difficulty} color={category} />}
      </Row>
      {cues.length > 0 && <Divider />}
      {cues.map((cue, index) => (
        <Row key={index} $gap={space.x3} $align="flex-start">
          <Text variant="bodyStrong" color={category} tabular>
            {index + 1}
          </Text>
          <Text fill>{cue}</Text>
        </Row>
      ))}
    </Card>
  );
}
