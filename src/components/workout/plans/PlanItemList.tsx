import type { PlanItem } from '@traction/core/api/training';
import { listSupersetLabels } from '@traction/core/workout/supersets';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useTraining } from '../../../context/TrainingContext';
import { space, type ColorName } from '../../../theme';
import type { Icon } from '../../icons/IconFrame';
import { Column } from '../../Layout';
import { Touchable } from '../../Touchable';
import { PlanItemText } from './PlanItemText';

interface Props {
  items: PlanItem[];
  trailingIcon: Icon;
  onPress(item: PlanItem, index: number): void;
}

/** The exercises of a plan day, as pressable rows. */
export function PlanItemList({ items, trailingIcon: TrailingIcon, onPress }: Props): ReactElement {
  const { getExercise } = useTraining();
  const supersetLabels = listSupersetLabels(items);
  return (
    <Column>
      {items.map((item, index) => (
        <ItemRow key={index} onPress={() => onPress(item, index)}>
          <CategoryBar $color={getExercise(item.exerciseId)?.category ?? 'quiet'} />
          <PlanItemText item={item} supersetLabel={supersetLabels[index]} />
          <TrailingIcon size={16} color="quiet" />
        </ItemRow>
      ))}
    </Column>
  );
}

const ItemRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
  padding: 6px 0;
`;

const CategoryBar = styled.View<{ $color: ColorName }>`
  align-self: stretch;
  width: 3px;
  margin: 3px 0;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
