import { useTranslation } from 'react-i18next';
import type { Read } from '../../data/queries/read';
import { EmptyState } from '../../ui/empty-state';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';

/** Says that there is no link only once `read` is ready, never while it loads or has failed. */
export function MissingLinkScreen({ read }: { read: Read<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('circle.title')}>
      <ReadView read={read}>
        {() => <EmptyState title={t('circle.notLinked.title')} text={t('circle.notLinked.text')} />}
      </ReadView>
    </Screen>
  );
}
