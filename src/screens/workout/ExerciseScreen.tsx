import type { Exercise } from '@traction/core/api/training';
import { toExerciseInput } from '@traction/core/catalog/custom';
import { listLaddersWithExercise } from '@traction/core/catalog/ladders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { AddIcon } from '../../components/icons/AddIcon';
import { EditIcon } from '../../components/icons/EditIcon';
import { PlayIcon } from '../../components/icons/PlayIcon';
import { PullUpIcon } from '../../components/icons/PullUpIcon';
import { StepsIcon } from '../../components/icons/StepsIcon';
import { TrendIcon } from '../../components/icons/TrendIcon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { ExerciseFormSheet } from '../../components/workout/catalog/ExerciseFormSheet';
import { ExerciseOverview } from '../../components/workout/catalog/ExerciseOverview';
import { ExerciseResults } from '../../components/workout/catalog/ExerciseResults';
import { useAddExercise } from '../../components/workout/useAddExercise';
import { useToast } from '../../context/ToastContext';
import { useTraining } from '../../context/TrainingContext';
import { useLiveWorkout } from '../../context/WorkoutContext';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { useProGate } from '../../navigation/useProGate';
import { useStackNavigation } from '../../navigation/useStackNavigation';

function ExerciseDetails({ exercise }: { exercise: Exercise }): ReactElement {
  const { id: exerciseId, isArchived } = exercise;
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const navigation = useStackNavigation();
  const { saveExercise } = useTraining();
  const { showError } = useToast();
  const { isPro, runWithPro } = useProGate();
  const addExercise = useAddExercise();
  const workout = useLiveWorkout();
  const [isEditing, setIsEditing] = useState(false);
  const isOwn = exercise.ownerId !== null;
  const isInWorkout = workout?.entries.some(entry => entry.exerciseId === exerciseId);

  function toggleArchived(): void {
    saveExercise({ ...toExerciseInput(exercise), id: exerciseId, isArchived: !isArchived }).catch(
      showError,
    );
  }

  async function addToWorkout(): Promise<void> {
    if (await addExercise(exercise)) navigation.navigate('LiveWorkout', undefined, { pop: true });
  }

  return (
    <ScrollScreen
      eyebrow={t(`common.categories.${exercise.category}`)}
      title={localizeText(exercise.name)}
      actions={
        isOwn && (
          <IconButton icon={EditIcon} label={t('common.edit')} onPress={() => setIsEditing(true)} />
        )
      }
      footer={
        !isArchived &&
        !isInWorkout && (
          <Button
            label={t(workout ? 'training.exercise.addToWorkout' : 'training.exercise.startWorkout')}
            icon={workout ? AddIcon : PlayIcon}
            onPress={addToWorkout}
          />
        )
      }
    >
      {isArchived && (
        <Banner
          message={t('training.exercise.archivedMessage')}
          action={{ label: t('training.exercise.restore'), onPress: toggleArchived }}
        />
      )}
      <ExerciseOverview exercise={exercise} />
      <SectionLabel title={t('training.exercise.results')} />
      <ExerciseResults exerciseId={exerciseId} />
      <ListGroup>
        {listLaddersWithExercise(exerciseId).map(({ id, name, steps }) => (
          <ListRow
            key={id}
            title={t('training.exercise.ladder', { name: localizeText(name) })}
            subtitle={t('training.exercise.ladderStep', {
              step: steps.findIndex(step => step.exerciseId === exerciseId) + 1,
              total: steps.length,
            })}
            icon={StepsIcon}
            onPress={() => navigation.navigate('Ladder', { ladderId: id })}
          />
        ))}
        <ListRow
          title={t('training.exercise.trend')}
          subtitle={t('training.exercise.trendHint')}
          icon={TrendIcon}
          trailing={isPro ? undefined : <ProBadge />}
          onPress={() => runWithPro(() => navigation.navigate('ExerciseTrend', { exerciseId }))}
        />
      </ListGroup>
      {isOwn && !isArchived && (
        <Button
          label={t('training.exercise.archive')}
          variant="secondary"
          onPress={toggleArchived}
        />
      )}
      {isEditing && <ExerciseFormSheet exercise={exercise} onClose={() => setIsEditing(false)} />}
    </ScrollScreen>
  );
}

/** One exercise: its cues, the athlete's results and its ladders. */
export function ExerciseScreen({ route }: ScreenProps<'Exercise'>): ReactElement {
  const { t } = useTranslation();
  const exercise = useTraining().getExercise(route.params.exerciseId);
  if (exercise) return <ExerciseDetails exercise={exercise} />;
  return (
    <ScrollScreen title={t('training.catalog.title')}>
      <EmptyState
        icon={PullUpIcon}
        title={t('training.exercise.unknown')}
        message={t('training.exercise.missingMessage')}
      />
    </ScrollScreen>
  );
}
