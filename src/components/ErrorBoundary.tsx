import { Component, type PropsWithChildren } from 'react';
import { Translation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a tree that threw during render with a screen that mounts it again from the start. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <Screen isScrollable>
            <EmptyState
              illustration="error"
              title={t('common.crash.title')}
              message={t('common.crash.message')}
              action={{
                label: t('common.crash.action'),
                onPress: () => this.setState({ hasError: false }),
              }}
            />
          </Screen>
        )}
      </Translation>
    );
  }
}
