import { Component, type ReactNode } from 'react';
import { Button } from '@/components';
import { t } from '@/i18n';
import { reportException } from '@/platform/crashReports';
import { BrandScreen } from '@/screens/auth/BrandScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: unknown) {
    reportException(error);
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <BrandScreen title={t.errors.title} message={t.errors.crashed}>
        <Button label={t.common.retry} onPress={() => this.setState({ failed: false })} />
      </BrandScreen>
    );
  }
}
