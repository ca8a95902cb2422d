import { Component } from 'react';

import { ErrorScreen } from './ErrorScreen';

/** Replaces `children` after a render error. A retry remounts them on the same store. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
