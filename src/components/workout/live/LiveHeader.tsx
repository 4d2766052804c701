import { computeTotals } from '@traction/core/history/totals';
import { listWorkoutSets, type LiveWorkout } from '@traction/core/workout/liveWorkout';
import { listBestSetIds } from '@traction/core/workout/sets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useHistory } from '../../../context/HistoryContext';
import { formatClock } from '../../../i18n/format';
import { space, type ColorName } from '../../../theme';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { ChevronDownIcon } from '../../icons/ChevronDownIcon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { ElapsedTime } from './ElapsedTime';
import { LiveDot } from './LiveDot';

// The header is fixed, so its text scales less and leaves room for the exercises.
const MAX_FONT_SCALE = 1.3;

interface FigureProps {
  label: string;
  value: string | number;
  color?: ColorName;
}

function Figure({ label, value, color }: FigureProps): ReactElement {
  return (
    <Column accessible $fill $align="center">
      <Text variant="subheading" color={color} tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="micro" color="quiet" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Column>
  );
}

interface Props {
  workout: LiveWorkout;
  onMinimize(): void;
  onFinish(): void;
}

/** The fixed head of the live workout: elapsed time, Finish and running totals. */
export function LiveHeader({ workout, onMinimize, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const { getBestSets } = useHistory();
  const { setCount, totalReps, totalHoldSec } = computeTotals(listWorkoutSets(workout));
  const bestCount = workout.entries.flatMap(entry =>
    listBestSetIds(entry, getBestSets(entry.exerciseId)),
  ).length;

  return (
    <Container $gap={space.x2}>
      <Row $gap={space.x3}>
        <IconButton
          icon={ChevronDownIcon}
          label={t('workout.live.minimize')}
          onPress={onMinimize}
        />
        <Column $fill>
          <Row $gap={space.x2}>
            <LiveDot />
            <Text
              role="heading"
              variant="eyebrow"
              color="action"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {workout.title || t('workout.live.eyebrow')}
            </Text>
          </Row>
          <ElapsedTime
            startedAtMs={workout.startedAtMs}
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
          />
        </Column>
        <Button label={t('workout.live.finish')} variant="secondary" isCompact onPress={onFinish} />
      </Row>
      <Row>
        <Figure label={t('workout.live.reps')} value={totalReps} />
        {totalHoldSec > 0 && (
          <Figure label={t('workout.live.held')} value={formatClock(totalHoldSec)} />
        )}
        <Figure label={t('workout.live.sets')} value={setCount} />
        <Figure
          label={t('workout.live.bests')}
          value={bestCount}
          color={bestCount > 0 ? 'record' : 'text'}
        />
      </Row>
    </Container>
  );
}

const Container = styled(Column)`
  padding: ${space.x3}px ${space.x4}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.hairline};
`;
