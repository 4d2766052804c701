import type { ReactElement, ReactNode } from 'react';
import { AccountProvider } from './AccountContext';
import { AccountSync } from './AccountSync';
import { HistoryProvider } from './HistoryContext';
import { PositionProvider } from './PositionContext';
import { TrainingProvider } from './TrainingContext';
import { WorkoutProvider } from './WorkoutContext';

/** The providers of one login. Signing out unmounts them. */
export function AccountProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <AccountProvider>
      <AccountSync />
      <PositionProvider>
        <TrainingProvider>
          <HistoryProvider>
            <WorkoutProvider>{children}</WorkoutProvider>
          </HistoryProvider>
        </TrainingProvider>
      </PositionProvider>
    </AccountProvider>
  );
}
