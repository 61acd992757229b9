import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('shell.notFound.title')}
      footer={
        <Button
          variant="primary"
          label={t('shell.notFound.action')}
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <Text>{t('shell.notFound.text')}</Text>
    </Screen>
  );
}
