import { useTranslation } from 'react-i18next';
import type { Read } from '../../data/queries/read';
import { MissingRecordScreen } from '../../ui/missing-record-screen';

/** Says that there is no link only once `read` is ready, never while it loads or has failed. */
export function MissingLinkScreen({ read }: { read: Read<unknown> }) {
  const { t } = useTranslation();
  return (
    <MissingRecordScreen
      title={t('circle.title')}
      read={read}
      emptyState={{ title: t('circle.notLinked.title'), text: t('circle.notLinked.text') }}
    />
  );
}
