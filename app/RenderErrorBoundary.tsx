import { Component, type ReactNode } from 'react';

import type { Logger } from '@/shared/types/dependencies';

import { ErrorScreen } from './ErrorScreen';

interface RenderErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

interface RenderErrorBoundaryState {
  error: Error | null;
}

export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  RenderErrorBoundaryState
> {
  override state: RenderErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): RenderErrorBoundaryState {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    this.props.logger.logError('render failed', error);
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still on your phone."
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
