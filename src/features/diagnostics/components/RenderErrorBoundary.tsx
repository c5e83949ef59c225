import { hideAsync } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import type { ErrorReporter } from '../../../shared/diagnostics/errorReports';
import RenderErrorScreen from '../screens/RenderErrorScreen';

interface RenderErrorBoundaryProps {
  reportError: ErrorReporter;
  children: ReactNode;
}

export default class RenderErrorBoundary extends Component<RenderErrorBoundaryProps> {
  state = { hasFailed: false, retryCount: 0 };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown) {
    // An error at start would otherwise stay behind the splash screen.
    void hideAsync();
    void this.props.reportError(error, 'render');
  }

  render() {
    const { hasFailed, retryCount } = this.state;
    if (!hasFailed) return this.props.children;
    return (
      <RenderErrorScreen
        isRepeated={retryCount > 0}
        onRetry={() => this.setState({ hasFailed: false, retryCount: retryCount + 1 })}
      />
    );
  }
}
