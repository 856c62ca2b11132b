import { Component, type ReactNode } from 'react';
import { forgetOpeningLink } from '../device/opening-link';
import { t } from '../locales';
import { EmptyState } from './ui';

/** Offers a way back to Home in place of a blank screen. React has this only for classes. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.restart'),
          onPress: () => {
            forgetOpeningLink();
            this.setState({ hasCrashed: false });
          },
        }}
      />
    );
  }
}
