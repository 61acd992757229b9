import { Component, type ContextType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceContext } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface CrashBoundaryProps {
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  static override contextType = DeviceContext;
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    (this.context as ContextType<typeof DeviceContext>)?.monitoring.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasCrashed: false }));
  }
}

function CrashedScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('shell.crashed.title')}
      footer={<Button variant="primary" label={t('common.retry')} onPress={onRetry} />}
    >
      <Text>{t('shell.crashed.text')}</Text>
    </Screen>
  );
}

/** A navigator's `screenLayout`. A crash unmounts only one screen, so Get help still opens. */
export function renderInCrashBoundary({ children }: { children: ReactNode }) {
  return (
    <CrashBoundary renderFallback={(retry) => <CrashedScreen onRetry={retry} />}>
      {children}
    </CrashBoundary>
  );
}
