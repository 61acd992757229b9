import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';

export function NotLinked() {
  const { t } = useTranslation();
  return <EmptyState title={t('circle.notLinked.title')} text={t('circle.notLinked.text')} />;
}
