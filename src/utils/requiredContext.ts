import { createContext, useContext, type Context } from 'react';

/** Creates a context and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`Hook called outside <${providerName}>`);
    return value;
  }
  return [context, useRequiredContext];
}
