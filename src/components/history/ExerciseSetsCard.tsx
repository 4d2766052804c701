import type { WorkoutSet } from '@traction/core/api/sessions';
import { findSetRefusal } from '@traction/core/history/validation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { css } from 'styled-components/native';
import { useTraining } from '../../context/TrainingContext';
import { formatClock, useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Card } from '../Card';
import { EditIcon } from '../icons/EditIcon';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useExerciseText } from '../workout/useExerciseText';
import { useSetFormatter } from '../workout/useSetFormatter';

interface SetLineProps {
  number: number;
  set: WorkoutSet;
  isBest: boolean;
}

function SetLine({ number, set, isBest }: SetLineProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const formatSet = useSetFormatter();
  const refusal = findSetRefusal(set);
  return (
    <>
      <SetNumber variant="captionStrong" color="quiet" tabular>
        {number}
      </SetNumber>
      <Column $fill>
        <Row $justify="space-between" $wrap>
          <Row $gap={space.x2} $wrap>
            <Text variant="bodyStrong" color={isBest ? 'record' : 'text'} tabular>
              {formatSet(set)}
            </Text>
            {isBest && <Tag color="record" label={t('history.session.best')} />}
          </Row>
          {set.restSec > 0 && (
            <Text variant="caption" color="quiet" tabular>
              {t('history.session.rest', { duration: formatClock(set.restSec) })}
            </Text>
          )}
        </Row>
        {refusal && (
          <Text variant="caption" color="destructive">
            {localizeText(refusal.message)}
          </Text>
        )}
      </Column>
    </>
  );
}

interface Props {
  exerciseId: string;
  /** All sets of the workout. The other props' indexes refer to this array. */
  sets: WorkoutSet[];
  bestSetIndexes?: number[];
  /** A round button beside the name. */
  action: ReactNode;
  footer?: ReactNode;
  onPressSet?(index: number): void;
}

/** The sets of one exercise in a finished workout. */
export function ExerciseSetsCard({
  exerciseId,
  sets,
  bestSetIndexes = [],
  action,
  footer,
  onPressSet,
}: Props): ReactElement {
  const { getExerciseName } = useExerciseText();
  const category = useTraining().getExercise(exerciseId)?.category;
  const indexedSets = [...sets.entries()].filter(([, set]) => set.exerciseId === exerciseId);

  function renderSet([index, set]: [number, WorkoutSet], position: number): ReactElement {
    const number = position + 1;
    const line = <SetLine number={number} set={set} isBest={bestSetIndexes.includes(index)} />;
    if (!onPressSet)
      return (
        <StaticRow key={index} accessible>
          {line}
        </StaticRow>
      );

    return (
      <TouchableRow key={index} onPress={() => onPressSet(index)}>
        {line}
        <EditIcon size={16} color="quiet" />
      </TouchableRow>
    );
  }

  return (
    <Container barColor={category} gap={0}>
      <Row $gap={space.x2}>
        <Text role="heading" variant="subheading" fill>
          {getExerciseName(exerciseId)}
        </Text>
        <Action>{action}</Action>
      </Row>
      {indexedSets.map(renderSet)}
      {footer}
    </Container>
  );
}

const Container = styled(Card)`
  padding-top: ${space.x2}px;
  padding-bottom: ${space.x1}px;
`;

const Action = styled.View`
  margin-right: -${space.x3}px;
`;

const SetNumber = styled(Text)`
  min-width: 28px;
`;

const rowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: ${space.x2}px;
  padding: 10px 0;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.hairline};
`;

const StaticRow = styled.View`
  ${rowStyle}
`;

const TouchableRow = styled(Touchable)`
  ${rowStyle}
`;
