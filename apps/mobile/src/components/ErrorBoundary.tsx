import { Component, type ReactNode } from 'react';
import { closeAllOverlays, useOverlayStore } from '../stores/overlayStore';
import { ErrorState } from './ui/ErrorState';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a crashed view tree with a Retry screen. Playback continues, because core has no UI. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  /** An overlay outlives the view tree, so one that crashed would crash again after Retry. */
  override componentDidCatch(): void {
    closeAllOverlays();
    useOverlayStore.setState({ overlays: [] });
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <ErrorState
        title="This screen couldn’t be shown"
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
