import type { ReactNode } from 'react';

export function CelebrationProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
