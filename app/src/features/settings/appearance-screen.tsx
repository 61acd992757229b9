import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { DisplayPreferences } from './display-preferences';
import { SensoryPreferences } from './sensory-preferences';

export function AppearanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.sections.appearance')}>
      <DisplayPreferences />
      <SensoryPreferences />
    </Screen>
  );
}
