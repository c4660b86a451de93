import { t } from 'i18next';
import { Component } from 'react';

import { CentredScreen } from './CentredScreen';
import { EmptyCard } from './EmptyCard';

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    const action = { label: t('crash.action'), onPress: () => this.setState({ failed: false }) };
    return (
      <CentredScreen>
        <EmptyCard icon="rainy-outline" title={t('crash.title')} body={t('crash.body')} action={action} />
      </CentredScreen>
    );
  }
}
