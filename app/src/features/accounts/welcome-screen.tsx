import { router } from 'expo-router';
import Languages from '@lucide/icons/icons/languages';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Waves from '@lucide/icons/icons/waves-horizontal';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Logo } from './logo';
import { SignedOutOnly } from './signed-out-only';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = useViewer();
  const otherLanguage = preferences.language === 'en' ? 'es' : 'en';
  const footer = (
    <>
      <Button
        variant="primary"
        label={t('accounts.signUp')}
        onPress={() => router.push('/sign-up')}
      />
      <Button label={t('accounts.signIn')} onPress={() => router.push('/sign-in')} />
    </>
  );

  return (
    <SignedOutOnly>
      <Screen kind="root" title={t('accounts.appName')} footer={footer}>
        <Column gap={16} style={{ flexGrow: 1, justifyContent: 'center' }}>
          <Logo />
          <Text centered variant="heading">
            {t('accounts.tagline')}
          </Text>
          <Button
            size="small"
            icon={Languages}
            label={t(`settings.languages.${otherLanguage}`)}
            onPress={() => updatePreferences({ language: otherLanguage })}
            style={{ alignSelf: 'center' }}
          />
        </Column>
        <Panel tone="calmTint">
          <Text variant="label" headingLevel={2}>
            {t('accounts.noAccountNeeded')}
          </Text>
          <Row wrap>
            <Button
              grow={1}
              size="large"
              icon={Waves}
              label={t('shell.tabs.calm')}
              onPress={() => router.push('/calm')}
            />
            <Button
              grow={1}
              size="large"
              icon={LayoutGrid}
              label={t('shell.tabs.cards')}
              onPress={() => router.push('/cards')}
            />
          </Row>
        </Panel>
      </Screen>
    </SignedOutOnly>
  );
}
