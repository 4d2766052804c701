import type { RestTimer } from '@traction/core/workout/liveWorkout';
import { getRemainingSec } from '@traction/core/workout/timers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLiveWorkout } from '../../context/WorkoutContext';
import { formatClock } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { applyAlpha, space } from '../../theme';
import { ChevronUpIcon } from '../icons/ChevronUpIcon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ElapsedTime } from './live/ElapsedTime';
import { LiveDot } from './live/LiveDot';
import { useClock } from './live/useClock';

const TEXT_PROPS = {
  variant: 'captionStrong',
  maxFontSizeMultiplier: 1.3,
  numberOfLines: 1,
} as const;

function RemainingRest({ timer }: { timer: RestTimer }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useClock(timer.endsAtMs);
  return (
    <Text {...TEXT_PROPS} color="timer" tabular>
      {t('workout.rest.title')} {formatClock(getRemainingSec(timer.endsAtMs, nowMs))}
    </Text>
  );
}

/** A slim bar above the tabs that leads back to the live workout. */
export function ResumeWorkoutBar(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const workout = useLiveWorkout();
  if (!workout) return null;

  return (
    <Container onPress={() => navigation.navigate('LiveWorkout')}>
      <LiveDot />
      <Text {...TEXT_PROPS} fill>
        {t('workout.resume.label')}
      </Text>
      {workout.timer?.kind === 'rest' ? (
        <RemainingRest timer={workout.timer} />
      ) : (
        <ElapsedTime {...TEXT_PROPS} color="action" startedAtMs={workout.startedAtMs} />
      )}
      <ChevronUpIcon size={18} color="quiet" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x2}px;
  padding: 0 ${space.x4}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => applyAlpha(theme.colors.action, 0.4)};
  background-color: ${({ theme }) => theme.colors.card};
`;
