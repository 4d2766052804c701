import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NextStepTile } from '../../components/history/NextStepTile';
import { StreakPill } from '../../components/history/StreakPill';
import { TrendCards } from '../../components/history/TrendCards';
import { IconButton } from '../../components/IconButton';
import { CalendarIcon } from '../../components/icons/CalendarIcon';
import { PullUpIcon } from '../../components/icons/PullUpIcon';
import { StepsIcon } from '../../components/icons/StepsIcon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { PlanSection } from '../../components/workout/home/PlanSection';
import { StartSection } from '../../components/workout/home/StartSection';
import { useHistoryPull } from '../../context/HistoryContext';
import { useTraining } from '../../context/TrainingContext';
import type { ScreenProps } from '../../navigation/types';

/** The Workout tab. */
export function WorkoutScreen({ navigation }: ScreenProps<'Workout'>): ReactElement {
  const { t } = useTranslation();
  const { refetch } = useHistoryPull();
  const { exercises } = useTraining();

  return (
    <ScrollScreen
      eyebrow={t('workout.home.eyebrow')}
      title={t('common.tabs.workout')}
      onRefresh={refetch}
      actions={
        <IconButton
          icon={CalendarIcon}
          label={t('workout.home.history')}
          onPress={() => navigation.navigate('History')}
        />
      }
    >
      <StreakPill />
      <StartSection />
      <TrendCards />
      <NextStepTile />
      <ListGroup>
        <ListRow
          title={t('workout.home.history')}
          subtitle={t('workout.home.historyHint')}
          icon={CalendarIcon}
          onPress={() => navigation.navigate('History')}
        />
        <ListRow
          title={t('workout.home.ladders')}
          subtitle={t('workout.home.laddersHint')}
          icon={StepsIcon}
          onPress={() => navigation.navigate('Ladders')}
        />
        <ListRow
          title={t('training.catalog.title')}
          subtitle={t('training.exerciseCount', { count: exercises.length })}
          icon={PullUpIcon}
          onPress={() => navigation.navigate('Catalog')}
        />
      </ListGroup>
      <PlanSection />
    </ScrollScreen>
  );
}
