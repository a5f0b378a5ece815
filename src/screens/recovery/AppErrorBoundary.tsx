import { Component, type ErrorInfo, type ReactNode } from 'react';
import { RecoveryScreen, type RenderFailure } from './RecoveryScreen';

interface State {
  hasFailed: boolean;
  failure: RenderFailure | null;
}

const INITIAL_STATE: State = { hasFailed: false, failure: null };

/** Replaces the screens after a render error. Services keep running, so connections stay open. */
export class AppErrorBoundary extends Component<{ children: ReactNode }, State> {
  state = INITIAL_STATE;

  static getDerivedStateFromError(): Partial<State> {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    this.setState({ failure: { error, componentStack: componentStack ?? '' } });
  }

  render(): ReactNode {
    const { hasFailed, failure } = this.state;
    if (!hasFailed) {
      return this.props.children;
    }
    return (
      failure && (
        <RecoveryScreen failure={failure} onContinue={() => this.setState(INITIAL_STATE)} />
      )
    );
  }
}
