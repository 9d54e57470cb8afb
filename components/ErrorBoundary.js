import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { i18n } from '../locales';

/** Reports a render error, and offers to call `onReset` and mount `children` again, at Home. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  reset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <StatusBar style="dark" />
        <EmptyState
          icon="alert-triangle"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('crash.action'), onPress: this.reset }}
        />
      </Screen>
    );
  }
}
