import Lock from '@lucide/icons/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../data/queries/read';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { ReadView } from '../../ui/read-view';
import { Text } from '../../ui/text';

interface DashboardRowProps<Value> {
  /** Names the section while it has no value to show. */
  title: string;
  read: Read<Value>;
  children: (value: Value) => ReactNode;
}

/** A dashboard section that takes one row of a `List`. */
export function DashboardRow<Value>({ title, read, children }: DashboardRowProps<Value>) {
  const { t } = useTranslation();
  if (read.status === 'ready') return children(read.value);
  if (read.status === 'notShared') {
    return <ListRow title={title} detail={t('common.notShared')} icon={Lock} />;
  }
  return (
    <Column gap={8} style={{ paddingVertical: 16 }}>
      <Text variant="strong">{title}</Text>
      <ReadView read={read}>{children}</ReadView>
    </Column>
  );
}
