import type { ReactNode } from 'react';

export function HistoryProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
