import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/session-context';
import { Banner } from '../../ui/banner';

export function StorageBanner() {
  const { t } = useTranslation();
  const { hasStorage, manager } = useSession();
  if (hasStorage) return null;
  return (
    <Banner
      text={t('shell.storageUnavailable')}
      actions={[{ label: t('common.retry'), onPress: () => manager.reopenWorkspace() }]}
    />
  );
}
