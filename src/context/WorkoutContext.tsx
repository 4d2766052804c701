import type { ReactNode } from 'react';

export function WorkoutProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
