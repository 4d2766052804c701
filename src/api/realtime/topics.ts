import { useIsFocused } from '@react-navigation/native';
import { MAX_SUBSCRIBED_TOPICS } from '@traction/core/api/realtime';
import { useEffect } from 'react';
import { createEmitter } from '../../utils/emitter';

const subscriptions = new Set<{ topic: string; isFocused: boolean }>();

export const topicChanges = createEmitter();

/** Emits when the server reports new activity in the Community feed. */
export const communityUpdates = createEmitter();

/** The subscribed topics. Over the server's limit, those of the focused screen are kept. */
export function listTopics(): string[] {
  const focusedFirst = [...subscriptions].sort((a, b) => Number(b.isFocused) - Number(a.isFocused));
  return [...new Set(focusedFirst.map(({ topic }) => topic))].slice(0, MAX_SUBSCRIBED_TOPICS);
}

/** Receives the live events of `topic` while the component is mounted. */
export function useTopicSubscription(topic: string, isEnabled = true): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = { topic, isFocused };
    subscriptions.add(subscription);
    topicChanges.emit();
    return () => {
      subscriptions.delete(subscription);
      topicChanges.emit();
    };
  }, [topic, isEnabled, isFocused]);
}
