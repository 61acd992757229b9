import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';

export function CardsScreen() {
  const { t } = useTranslation();
  return <Screen kind="tab" title={t('shell.tabs.cards')} />;
}
