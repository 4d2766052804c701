import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory, useHistoryPull } from '../../../context/HistoryContext';
import { useTraining } from '../../../context/TrainingContext';
import { useStartWorkout } from '../../../context/useStartWorkout';
import { useLiveWorkout } from '../../../context/WorkoutContext';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { BoltIcon } from '../../icons/BoltIcon';
import { StopwatchIcon } from '../../icons/StopwatchIcon';
import { Column, Row } from '../../Layout';
import { Skeleton } from '../../Skeleton';
import { Text } from '../../Text';
import { LiveWorkoutCard } from './LiveWorkoutCard';
import { UpNextCard } from './UpNextCard';

/** The ways to start a workout, or to resume the live one. */
export function StartSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { activePlan } = useTraining();
  const { startQuickWorkout } = useStartWorkout();
  const hasHistory = useHistory().digest.recentSessions.length > 0;
  const { isRestoring } = useHistoryPull();
  const workout = useLiveWorkout();
  if (workout) return <LiveWorkoutCard workout={workout} />;

  return (
    <>
      {!hasHistory && isRestoring && <Skeleton heights={[44]} />}
      {!hasHistory && !isRestoring && (
        <Column $gap={2}>
          <Text role="heading" variant="subheading">
            {t('workout.home.firstTitle')}
          </Text>
          <Text color="quiet">{t('workout.home.firstMessage')}</Text>
        </Column>
      )}
      {activePlan && <UpNextCard plan={activePlan} />}
      <Row $gap={space.x2} $wrap>
        <Button
          label={t('workout.home.quickStart')}
          icon={BoltIcon}
          variant={activePlan ? 'secondary' : 'primary'}
          fill
          onPress={startQuickWorkout}
        />
        <Button
          label={t('workout.circuit.title')}
          icon={StopwatchIcon}
          variant="secondary"
          fill
          onPress={() => navigation.navigate('Circuit')}
        />
      </Row>
    </>
  );
}
