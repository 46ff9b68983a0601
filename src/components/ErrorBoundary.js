import { Component } from 'react';
import ErrorState from './ErrorState';
import Screen from './Screen';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Your saved matters and reminders are safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

export default ErrorBoundary;
