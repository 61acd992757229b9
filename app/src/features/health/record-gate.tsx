import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../data/queries/read';
import { MissingRecordScreen } from '../../ui/missing-record-screen';

interface RecordGateProps<Value> {
  title: string;
  read: Read<Value | null>;
  /** Renders the whole screen. */
  children: (value: Value) => ReactNode;
}

/** Renders `children` once `read` holds a health record. */
export function RecordGate<Value>({ title, read, children }: RecordGateProps<Value>) {
  const { t } = useTranslation();
  if (read.status === 'ready' && read.value !== null) return children(read.value);
  return (
    <MissingRecordScreen
      title={title}
      read={read}
      emptyState={{ title: t('health.missingTitle'), text: t('health.missingText') }}
    />
  );
}
