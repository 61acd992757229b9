import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { dataLossValue } from '../../data/session/data-loss';
import { useSession } from '../../data/session/session-context';
import { Banner } from '../../ui/banner';

export function StorageBanner() {
  const { t } = useTranslation();
  const { hasStorage, manager } = useSession();
  const [dataLoss, setDataLoss] = useLocalValue(dataLossValue);

  if (!hasStorage) {
    return (
      <Banner
        text={t('shell.storageUnavailable')}
        actions={[{ label: t('common.retry'), onPress: () => manager.reopenWorkspace() }]}
      />
    );
  }
  if (!dataLoss) return null;
  return (
    <Banner
      text={t(`shell.dataLoss.${dataLoss}`)}
      actions={[{ label: t('common.close'), onPress: () => setDataLoss(null) }]}
    />
  );
}
