import { focusManager } from '@tanstack/react-query';
import type { WorkoutTimer } from '@traction/core/workout/liveWorkout';
import {
  advanceTimer,
  getTimerEndMs,
  listTimerCues,
  type TimerCue,
} from '@traction/core/workout/timers';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveWorkoutStore } from '../storage/activeWorkout';
import { createMutex } from '../utils/mutex';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const NOTIFICATION_ID = 'workout-timer';

// A timeout that fires later than this was suspended with the app, and the notification has replaced it.
const MAX_CUE_DELAY_MS = 1500;

const CUE_FEEDBACK = {
  countdown: { sound: 'countdown', haptic: 'selection' },
  phaseEnd: { sound: 'timerEnd', haptic: 'alert' },
} as const;

/** Calls `onCue` at the time of each future cue. Returns the function that cancels the rest. */
function scheduleCues(cues: TimerCue[], onCue: (cue: TimerCue) => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function scheduleCueAfter(timeMs: number): void {
    const cue = cues.find(({ atMs }) => atMs > timeMs);
    if (!cue) return;
    timeout = setTimeout(() => {
      const nowMs = Date.now();
      // A timeout can fire a millisecond early. It is then scheduled again.
      if (nowMs >= cue.atMs) onCue(cue);
      scheduleCueAfter(Math.min(nowMs, Math.max(cue.atMs, nowMs - MAX_CUE_DELAY_MS)));
    }, cue.atMs - Date.now());
  }
  scheduleCueAfter(Date.now());
  return () => clearTimeout(timeout);
}

function useTimerCues(store: ActiveWorkoutStore, timer: WorkoutTimer | null): void {
  const { sounds, haptics } = useServices();
  const { showError } = useToast();

  useEffect(() => {
    if (!timer) return undefined;

    function advanceWorkout(): void {
      const workoutId = store.getWorkout()?.id;
      if (workoutId)
        store
          .updateWorkout(workoutId, workout => advanceTimer(workout, Date.now()))
          .catch(showError);
    }

    function handleCue({ kind, atMs }: TimerCue): void {
      const isLate = Date.now() - atMs > MAX_CUE_DELAY_MS;
      if (!isLate) {
        sounds.play(CUE_FEEDBACK[kind].sound);
        haptics.trigger(CUE_FEEDBACK[kind].haptic);
      }
      if (isLate || kind === 'phaseEnd') advanceWorkout();
    }

    advanceWorkout();
    const cleanups = [
      scheduleCues(listTimerCues(timer), handleCue),
      focusManager.subscribe(isFocused => isFocused && advanceWorkout()),
    ];
    return () => cleanups.forEach(cleanup => cleanup());
  }, [store, timer, sounds, haptics, showError]);
}

function useTimerNotification(timer: WorkoutTimer | null): void {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  // Keeps a cancellation from overtaking the schedule call that follows it.
  const [runExclusive] = useState(createMutex);
  const fireAtMs = getTimerEndMs(timer);
  const subject = timer?.kind === 'circuit' ? 'circuit' : 'rest';
  const title = t(`workout.notification.${subject}.title`);
  const body = t(`workout.notification.${subject}.body`);

  useEffect(() => {
    if (fireAtMs === null || fireAtMs <= Date.now()) return undefined;
    // Without the permission these calls can fail, and the timer on screen still works.
    const ignoreFailure = () => undefined;
    runExclusive(() =>
      localNotifications.schedule({ id: NOTIFICATION_ID, title, body, fireAtMs }),
    ).catch(ignoreFailure);
    return () => {
      const hasFired = Date.now() >= fireAtMs;
      if (!hasFired)
        runExclusive(() => localNotifications.cancel(NOTIFICATION_ID)).catch(ignoreFailure);
    };
  }, [localNotifications, runExclusive, fireAtMs, title, body]);
}

/** Plays the cues of the rest, hold or circuit timer, and schedules its lock-screen notification. */
export function WorkoutTimerSync({ store }: { store: ActiveWorkoutStore }): null {
  const timer = useSyncExternalStore(store.onChange, () => store.getWorkout()?.timer ?? null);
  useTimerCues(store, timer);
  useTimerNotification(timer);
  return null;
}
