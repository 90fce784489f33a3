import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { EmptyState } from './EmptyState';

interface Props {
  onRecover(): void;
  children: ReactNode;
}

/** Catches a render error. Recovering mounts the screens afresh. */
export class ErrorBoundary extends Component<Props> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  recover = () => {
    this.props.onRecover();
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? (
      <EmptyState
        icon="construct-outline"
        title={i18n.t('common.crashTitle')}
        message={i18n.t('common.crashDetail')}
        action={{
          title: i18n.t('common.crashAction'),
          onPress: this.recover,
        }}
      />
    ) : (
      this.props.children
    );
  }
}
