import { Component, type ReactNode } from 'react';

import { RecoveryView } from './RecoveryView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Remounts its children on request. The client lives outside React, so the queue keeps syncing meanwhile. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryView
        title="Something went wrong"
        message="Everything you logged is safe on this phone and will still sync."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
