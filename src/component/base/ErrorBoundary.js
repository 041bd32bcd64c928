import { Component } from 'react';

/**
 * Shows `fallback` in place of screens that failed to draw. The store lies outside it, so the queue stays
 * and goes on syncing.
 * @extends {Component<import('react').PropsWithChildren<{fallback: (goOn: () => void) => import('react').ReactNode}>, {hasFailed: boolean}>}
 */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { children, fallback } = this.props;
    return this.state.hasFailed ? fallback(() => this.setState({ hasFailed: false })) : children;
  }
}
