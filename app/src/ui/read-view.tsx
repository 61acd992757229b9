import { getErrorCode } from '@steady/domain/api/errors';
import Lock from '@lucide/icons/icons/lock';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../data/queries/read';
import { describeError } from '../i18n/describe-error';
import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';

/** Local reads end sooner than this, so they never flash the word. */
const LOADING_DELAY_MS = 300;

export function Loading() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  // A live region is announced only if it exists before its text does.
  return (
    <Text
      centered
      aria-live="polite"
      aria-busy={!isVisible}
      variant="secondary"
      style={isVisible ? { padding: 16 } : { position: 'absolute' }}
    >
      {isVisible && t('common.loading')}
    </Text>
  );
}

export function FailureNotice({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <Notice
      icon={isOffline ? WifiOff : undefined}
      title={t(isOffline ? 'common.offline' : 'common.loadFailed')}
      text={isOffline ? t('common.needsConnection') : describeError(error, t)}
    >
      <Button size="small" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

/** Shows each state of a read distinctly, so none can be mistaken for another. */
export function ReadView<Value>({
  read,
  children,
}: {
  read: Read<Value>;
  children: (value: Value) => ReactNode;
}) {
  const { t } = useTranslation();
  switch (read.status) {
    case 'loading':
      return <Loading />;
    case 'failed':
      return <FailureNotice error={read.error} onRetry={read.retry} />;
    case 'notShared':
      return <Notice tone="surface" icon={Lock} title={t('common.notShared')} />;
    case 'ready':
      return children(read.value);
  }
}
