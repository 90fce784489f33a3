import { Component, type PropsWithChildren } from 'react';
import { i18n } from '../i18n';
import { EmptyState } from './EmptyState';

/** Catches a render error. Recovering mounts the screens afresh, over the same store. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? (
      <EmptyState
        icon="construct-outline"
        title={i18n.t('common.crashTitle')}
        message={i18n.t('common.crashDetail')}
        action={{
          title: i18n.t('common.crashAction'),
          onPress: () => this.setState({ crashed: false }),
        }}
      />
    ) : (
      this.props.children
    );
  }
}
