import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.notFound.title')}>
      <Text>{t('shell.notFound.text')}</Text>
    </Screen>
  );
}
