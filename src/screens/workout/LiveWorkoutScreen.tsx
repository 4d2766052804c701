import { useFocusEffect } from '@react-navigation/native';
import { countSets, findEntry } from '@traction/core/workout/liveWorkout';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Glow } from '../../components/Glow';
import { Page } from '../../components/Layout';
import { ExerciseChoiceSheet } from '../../components/workout/ExerciseChoiceSheet';
import { CircuitCountdown } from '../../components/workout/live/CircuitCountdown';
import { EntryList } from '../../components/workout/live/EntryList';
import { EntryMenu } from '../../components/workout/live/EntryMenu';
import { FinishSheet } from '../../components/workout/live/FinishSheet';
import { HoldSheet } from '../../components/workout/live/HoldSheet';
import { LiveHeader } from '../../components/workout/live/LiveHeader';
import { RestCountdown } from '../../components/workout/live/RestCountdown';
import { useAddExercise } from '../../components/workout/useAddExercise';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useTraining } from '../../context/TrainingContext';
import { useLiveWorkout, useWorkoutStore } from '../../context/WorkoutContext';
import type { ScreenProps } from '../../navigation/types';

function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}

/** The workout in progress. */
export function LiveWorkoutScreen({ navigation }: ScreenProps<'LiveWorkout'>): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const { user } = useAuth();
  const { showError, hideToast } = useToast();
  const { saveLoad } = useTraining();
  const store = useWorkoutStore();
  const workout = useLiveWorkout();
  const addExercise = useAddExercise();
  const [openSheet, setOpenSheet] = useState<'picker' | 'finish' | null>(null);
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  useKeepAwake();

  // The workout has just ended, and the navigation away from this screen follows.
  if (!workout) return <Page />;

  const { id: workoutId, entries, timer } = workout;
  const menuEntry = findEntry(workout, menuEntryId);
  const holdEntry = timer?.kind === 'hold' ? findEntry(workout, timer.entryId) : undefined;
  const hasSets = countSets(workout) > 0;
  const closeSheet = () => setOpenSheet(null);

  /** Covers the sets that a circuit logged by itself. */
  async function saveLatestLoads(): Promise<void> {
    for (const { exerciseId, sets } of entries) {
      const lastSet = sets.at(-1);
      if (lastSet) await saveLoad(exerciseId, lastSet.loadKg);
    }
  }

  async function finishWorkout(title: string, endedAtMs: number): Promise<void> {
    try {
      await store.updateWorkout(workoutId, current => ({ ...current, title }));
      await store.finishWorkout(endedAtMs);
      saveLatestLoads().catch(showError);
      hideToast();
      navigation.replace('WorkoutSummary', { sessionId: workoutId, previousXp: user?.xp ?? 0 });
    } catch (error) {
      showError(error);
    }
  }

  function discardWorkout(): void {
    store.discardWorkout().then(navigation.goBack, showError);
  }

  return (
    <Page style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Glow />
      <LiveHeader
        workout={workout}
        onMinimize={navigation.goBack}
        onFinish={() => setOpenSheet('finish')}
      />
      {timer?.kind === 'rest' && <RestCountdown timer={timer} />}
      {timer?.kind === 'circuit' && <CircuitCountdown workout={workout} timer={timer} />}
      <EntryList
        workout={workout}
        onAddExercise={() => setOpenSheet('picker')}
        onOpenMenu={setMenuEntryId}
        onFinish={() => setOpenSheet('finish')}
      />

      {timer?.kind === 'hold' && holdEntry && <HoldSheet entry={holdEntry} timer={timer} />}
      {menuEntry && (
        <EntryMenu workout={workout} entry={menuEntry} onClose={() => setMenuEntryId(null)} />
      )}
      {openSheet === 'picker' && (
        <ExerciseChoiceSheet onSelect={addExercise} onClose={closeSheet} />
      )}
      {openSheet === 'finish' && hasSets && (
        <FinishSheet
          workout={workout}
          onFinish={finishWorkout}
          onDiscard={discardWorkout}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'finish' && !hasSets && (
        <ConfirmationSheet
          title={t('workout.finish.noSetsTitle')}
          message={t('workout.finish.noSetsMessage')}
          confirmLabel={t('workout.live.discard')}
          cancelLabel={t('workout.live.keepTraining')}
          isDestructive
          onConfirm={discardWorkout}
          onCancel={closeSheet}
        />
      )}
    </Page>
  );
}
