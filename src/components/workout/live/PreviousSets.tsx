import { getSetValue } from '@traction/core/history/totals';
import type { SetValues } from '@traction/core/workout/setValues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useHistory } from '../../../context/HistoryContext';
import { applyAlpha, radius, space } from '../../../theme';
import { HistoryIcon } from '../../icons/HistoryIcon';
import { Row } from '../../Layout';
import { PillScroller } from '../../Pill';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useSetFormatter } from '../useSetFormatter';

interface Props {
  exerciseId: string;
  onReuse(values: Pick<SetValues, 'value' | 'loadKg'>): void;
}

/** Last time's sets. Tapping one copies it into the next set. */
export function PreviousSets({ exerciseId, onReuse }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatSet = useSetFormatter();
  const [previousSets] = useHistory().getRecentSets(exerciseId, 1);
  if (!previousSets) return null;

  return (
    <PillScroller>
      <Row $gap={space.x1}>
        <HistoryIcon size={15} color="quiet" />
        <Text variant="caption" color="quiet">
          {t('workout.entry.previous')}
        </Text>
      </Row>
      {previousSets.map((set, index) => (
        <Target
          key={index}
          aria-label={t('workout.entry.reuse', { result: formatSet(set) })}
          onPress={() => onReuse({ value: getSetValue(set), loadKg: set.loadKg ?? 0 })}
        >
          <Chip>
            <Text variant="captionStrong" tabular>
              {formatSet(set)}
            </Text>
          </Chip>
        </Target>
      ))}
    </PillScroller>
  );
}

const Target = styled(Touchable)`
  justify-content: center;
`;

const Chip = styled.View`
  padding: 6px 10px;
  border-radius: ${radius.control}px;
  border: 1px dashed ${({ theme }) => applyAlpha(theme.colors.quiet, 0.5)};
`;
