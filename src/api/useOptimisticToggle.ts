import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

interface ToggleOptions {
  /** Requests that share a key are sent one at a time, in order. */
  key: string;
  value: boolean;
  showValue(value: boolean): void;
  saveValue(value: boolean): Promise<void>;
}

/** Returns a function that flips `value` at once. A failure restores the last saved value. */
export function useOptimisticToggle({
  key,
  value,
  showValue,
  saveValue,
}: ToggleOptions): () => void {
  const { haptics } = useServices();
  const { showError } = useToast();
  const savedValue = useRef(value);
  const pendingCount = useRef(0);
  const mutation = useMutation({
    scope: { id: key },
    mutationFn: saveValue,
    onSuccess(_response, sentValue) {
      savedValue.current = sentValue;
    },
    onError: error => showError(error),
    onSettled() {
      pendingCount.current--;
      if (pendingCount.current === 0) showValue(savedValue.current);
    },
  });

  return () => {
    if (pendingCount.current === 0) savedValue.current = value;
    pendingCount.current++;
    haptics.trigger('selection');
    showValue(!value);
    mutation.mutate(!value);
  };
}
