import { REQUIRED_WORKOUT_COUNT } from '@traction/core/history/exerciseDigest';
import { toPlanItem, type StepProgress } from '@traction/core/history/ladderStanding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../theme';
import { Column, Row } from '../../Layout';
import { ProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';
import { useExerciseText } from '../../workout/useExerciseText';
import { formatTarget } from '../../workout/useSetFormatter';

interface Props {
  step: StepProgress;
  subtitle?: string;
}

/** A ladder step's exercise, its target and the progress towards it. */
export function StepSummary({ step, subtitle }: Props): ReactElement {
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const target = t('progression.target', { target: formatTarget(toPlanItem(step)) });
  return (
    <Column $gap={space.x2}>
      <Column>
        <Text variant="heading">{getExerciseName(step.exerciseId)}</Text>
        {subtitle ? (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <ProgressBar label={target} fraction={step.fraction} />
      <Row $gap={space.x1} $justify="space-between" $wrap>
        <Text variant="captionStrong">{target}</Text>
        <Text variant="caption" color="quiet">
          {t('progression.metCount', { done: step.metCount, required: REQUIRED_WORKOUT_COUNT })}
        </Text>
      </Row>
    </Column>
  );
}
