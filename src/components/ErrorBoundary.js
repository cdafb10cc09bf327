import { Component } from 'react';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** Replaces its children with a retry screen when one of them throws while rendering. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen banner={null}>
        <ErrorState
          title="Something went wrong"
          error={{ code: 'render_failed' }}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
