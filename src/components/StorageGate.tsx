import { useEffect, useState, type ReactNode } from 'react';

interface Props<Value> {
  /** Must keep its identity between renders. */
  load(): Promise<Value>;
  children(value: Value): ReactNode;
}

/** Renders nothing until `load` has read local storage. A failure reaches the error boundary. */
export function StorageGate<Value>({ load, children }: Props<Value>): ReactNode {
  const [result, setResult] = useState<{ value: Value } | { error: unknown } | null>(null);

  useEffect(() => {
    load().then(
      value => setResult({ value }),
      (error: unknown) => setResult({ error }),
    );
  }, [load]);

  if (result === null) return null;
  if ('error' in result) throw result.error;
  return children(result.value);
}
