import { getLocalDay } from '@traction/core/history/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getToday(): string {
  return getLocalDay(new Date());
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the device's day as `YYYY-MM-DD`, read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
