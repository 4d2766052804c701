import type { ReactNode } from 'react';

export function PositionProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
