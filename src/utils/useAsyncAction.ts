import { useState } from 'react';
import { useToast } from '../context/ToastContext';

export interface AsyncAction<Argument> {
  run(argument: Argument): void;
  isRunning: boolean;
  runningArgument: Argument | undefined;
}

/** Tracks an async action, and shows its failure as a toast that offers a retry. */
export function useAsyncAction<Argument = void>(
  action: (argument: Argument) => Promise<unknown>,
): AsyncAction<Argument> {
  const { showError } = useToast();
  const [runningCall, setRunningCall] = useState<{ argument: Argument } | null>(null);

  async function runAction(argument: Argument): Promise<void> {
    setRunningCall({ argument });
    try {
      await action(argument);
    } catch (error) {
      showError(error, () => runAction(argument));
    } finally {
      setRunningCall(null);
    }
  }

  return {
    run: runAction,
    isRunning: runningCall !== null,
    runningArgument: runningCall?.argument,
  };
}
