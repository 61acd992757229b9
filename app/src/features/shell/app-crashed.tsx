import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { StandalonePage } from './standalone-page';

function AppCrashedMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('shell.appCrashed.title')} text={t('shell.appCrashed.text')}>
      <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Shown after a crash above the navigator, where no screen can open. */
export function AppCrashed({ onRetry }: { onRetry: () => void }) {
  return (
    <StandalonePage>
      <AppCrashedMessage onRetry={onRetry} />
    </StandalonePage>
  );
}
