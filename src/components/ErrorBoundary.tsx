import { Component, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Column } from './Layout';

interface Props {
  children: ReactNode;
}

interface State {
  error: Error | null;
}

/** Shows a retry instead of closing the app when a render throws. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Column $fill $justify="center">
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Column>
    );
  }
}
