import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../data/queries/read';
import { EmptyState } from '../../ui/empty-state';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';

interface RecordGateProps<Value> {
  title: string;
  read: Read<Value | null>;
  /** Renders the whole screen. */
  children: (value: Value) => ReactNode;
}

/** The screen of one record while it is loading, failed, not shared or deleted. */
export function RecordGate<Value>({ title, read, children }: RecordGateProps<Value>) {
  const { t } = useTranslation();
  if (read.status === 'ready' && read.value !== null) return children(read.value);
  return (
    <Screen title={title}>
      <ReadView read={read}>
        {() => <EmptyState title={t('health.missingTitle')} text={t('health.missingText')} />}
      </ReadView>
    </Screen>
  );
}
