import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '@/lib/services/crash-reporter';

import { FailureScreen } from './failure-screen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Retrying mounts the screens again, which restore a running session from the database. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.crashReporter.captureError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen cause="crashed" onRetry={() => this.setState({ hasError: false })} />;
  }
}
