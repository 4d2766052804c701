import { findCatalogExercise } from '@traction/core/catalog/exercises';
import type { LadderStanding, StepProgress } from '@traction/core/history/ladderStanding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/format';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { ChevronRightIcon } from '../../icons/ChevronRightIcon';
import { Column, Row } from '../../Layout';
import { ProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';
import { useExerciseText } from '../../workout/useExerciseText';

interface Props {
  standing: LadderStanding;
}

/** A ladder's goal, the athlete's current step, and one segment per step. */
export function LadderCard({ standing }: Props): ReactElement {
  const { ladder, steps, currentIndex } = standing;
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { getExerciseName } = useExerciseText();
  const navigation = useStackNavigation();
  const color = findCatalogExercise(steps.at(-1)?.exerciseId ?? '')?.category;
  const currentStep = steps[currentIndex];
  const stepNumber = t('progression.stepNumber', { number: currentIndex + 1, total: steps.length });

  function getSegmentFraction(step: StepProgress, index: number): number {
    if (index === currentIndex) return step.fraction;
    return index < currentIndex ? 1 : 0;
  }

  return (
    <Card barColor={color} onPress={() => navigation.navigate('Ladder', { ladderId: ladder.id })}>
      <Row $gap={space.x2}>
        <Column $fill $gap={2}>
          <Text variant="subheading">{localizeText(ladder.name)}</Text>
          <Text variant="caption" color="quiet">
            {currentStep
              ? `${stepNumber} · ${getExerciseName(currentStep.exerciseId)}`
              : t('progression.topTitle')}
          </Text>
        </Column>
        <ChevronRightIcon size={18} color="quiet" />
      </Row>
      <Row aria-hidden $gap={space.x1}>
        {steps.map((step, index) => (
          <Column key={step.exerciseId} $fill>
            <ProgressBar
              label={getExerciseName(step.exerciseId)}
              fraction={getSegmentFraction(step, index)}
              color={color}
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
