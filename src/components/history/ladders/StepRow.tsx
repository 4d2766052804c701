import { REQUIRED_WORKOUT_COUNT } from '@traction/core/history/exerciseDigest';
import {
  toPlanItem,
  type LadderStanding,
  type StepProgress,
} from '@traction/core/history/ladderStanding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { radius, space } from '../../../theme';
import { CheckIcon } from '../../icons/CheckIcon';
import { ChevronRightIcon } from '../../icons/ChevronRightIcon';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useExerciseText } from '../../workout/useExerciseText';
import { formatTarget } from '../../workout/useSetFormatter';

const MARKER_SIZE = 32;

type StepState = 'completed' | 'skipped' | 'current' | 'upcoming';

interface Props {
  step: StepProgress;
  index: number;
  standing: LadderStanding;
}

function getStepState({ step, index, standing }: Props): StepState {
  if (index > standing.currentIndex) return 'upcoming';
  if (index === standing.currentIndex) return 'current';
  return step.metCount === REQUIRED_WORKOUT_COUNT ? 'completed' : 'skipped';
}

/** One step on a ladder's timeline. It opens the exercise. */
export function StepRow(props: Props): ReactElement {
  const { step, index, standing } = props;
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const navigation = useStackNavigation();
  const state = getStepState(props);
  const isPassed = index < standing.currentIndex;
  const detailColor = state === 'current' ? 'action' : 'quiet';
  const details = [
    formatTarget(toPlanItem(step)),
    state !== 'upcoming' && t(`progression.stepStates.${state}`),
  ];

  return (
    <Container onPress={() => navigation.navigate('Exercise', { exerciseId: step.exerciseId })}>
      <Timeline $align="center">
        <Rail $isHidden={index === 0} $isReached={state !== 'upcoming'} />
        <Marker $state={state}>
          {isPassed ? (
            <CheckIcon size={16} color={state === 'completed' ? 'onAction' : 'action'} />
          ) : (
            <Text variant="captionStrong" color={detailColor} tabular maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          )}
        </Marker>
        <Rail $isHidden={index === standing.steps.length - 1} $isReached={isPassed} />
      </Timeline>
      <Labels $fill $gap={2}>
        <Text variant="bodyStrong">{getExerciseName(step.exerciseId)}</Text>
        <Text variant="caption" color={detailColor}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Labels>
      <ChevronRightIcon size={18} color="quiet" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
  padding: 0 ${space.x3}px;
`;

const Timeline = styled(Column)`
  align-self: stretch;
`;

const Labels = styled(Column)`
  padding: ${space.x3}px 0;
`;

const Rail = styled.View<{ $isHidden: boolean; $isReached: boolean }>`
  flex: 1;
  width: ${({ $isHidden }) => ($isHidden ? 0 : 2)}px;
  background-color: ${({ theme: { colors }, $isReached }) => ($isReached ? colors.action : colors.hairline)};
`;

const Marker = styled.View<{ $state: StepState }>`
  width: ${MARKER_SIZE}px;
  height: ${MARKER_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.full}px;
  border: 2px solid
    ${({ theme: { colors }, $state }) => ($state === 'upcoming' ? colors.raised : colors.action)};
  background-color: ${({ theme: { colors }, $state }) => ($state === 'completed' ? colors.action : colors.raised)};
`;
