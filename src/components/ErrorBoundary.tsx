import { Component, type ReactNode } from 'react';

import { ErrorState } from './ui/ErrorState';
import { Screen } from './ui/Screen';
import { ScrollBody } from './ui/ScrollBody';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: (error: unknown) => void;
}

/** Replaces a tree that failed to render. Retrying mounts it anew; the draft is in the database and survives. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <ScrollBody>
          <ErrorState
            message="Something went wrong."
            detail="Your findings and your draft are safe."
            retryLabel="Back to Visits"
            onRetry={() => this.setState({ hasFailed: false })}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
