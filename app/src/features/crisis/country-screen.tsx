import { COUNTRIES, COUNTRY_CODES, TABLE_CHECK_DATE } from '@steady/domain/crisis/countries';
import { supportEntities, type EmergencySettings } from '@steady/domain/entities/support';
import { foldText } from '@steady/domain/fold-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { RadioRow } from '../../ui/fields/radio-row';
import { TextField } from '../../ui/fields/text-field';
import { List } from '../../ui/list';
import { navigateBack } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAppForm } from '../forms/use-app-form';
import { UnlockScreen } from '../simple-mode/unlock-screen';
import { useEmergencySettings } from './use-emergency-settings';

interface CustomNumberSheetProps {
  settings: EmergencySettings;
  onSave: (settings: EmergencySettings) => Promise<void>;
  onClose: () => void;
}

function CustomNumberSheet({ settings, onSave, onClose }: CustomNumberSheetProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: supportEntities.emergencySettings.schema,
    initialValues: settings,
  });
  return (
    <Sheet title={t('crisis.country.custom')} closeLabel={t('common.cancel')} onClose={onClose}>
      <TextField
        label={t('crisis.country.number')}
        hint={t('crisis.country.numberHint')}
        inputMode="tel"
        {...form.bindField('customNumber')}
      />
      <Button
        variant="primary"
        label={t('crisis.country.saveNumber')}
        onPress={() => form.submitForm(onSave)}
      />
    </Sheet>
  );
}

function CountryList() {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatter();
  const { countryCode, customNumber, emergencyNumber, saveSettings } = useEmergencySettings();
  const [query, setQuery] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matches = COUNTRY_CODES.map((code) => ({ code, name: t(`crisis.countries.${code}`) }))
    .filter(({ name }) => foldText(name).includes(foldText(query)))
    .sort((a, b) => a.name.localeCompare(b.name, locale));

  async function saveAndClose(settings: EmergencySettings): Promise<void> {
    await saveSettings(settings);
    setIsSheetOpen(false);
    navigateBack();
  }

  return (
    <Screen
      title={t('crisis.country.title')}
      subtitle={
        emergencyNumber
          ? t('crisis.country.current', { number: emergencyNumber })
          : t('crisis.country.choose')
      }
      footer={<Button label={t('crisis.country.custom')} onPress={() => setIsSheetOpen(true)} />}
    >
      <TextField
        label={t('crisis.country.search')}
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      {matches.length === 0 && (
        <Notice title={t('crisis.country.noMatch')} text={t('crisis.country.noMatchHint')} />
      )}
      <List>
        {matches.map(({ code, name }) => (
          <RadioRow
            key={code}
            title={name}
            detail={COUNTRIES[code].emergencyNumber}
            isSelected={code === countryCode && !customNumber}
            onSelect={() => saveAndClose({ countryCode: code, customNumber: '' })}
          />
        ))}
      </List>
      <Text variant="secondary">
        {t('crisis.country.tableDate', { date: formatDate(TABLE_CHECK_DATE, 'medium') })}
      </Text>
      {isSheetOpen && (
        <CustomNumberSheet
          settings={{ countryCode, customNumber }}
          onSave={saveAndClose}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

/** In simple mode it is open only while there is no emergency number for this location. */
export function CountryScreen() {
  const { isSimpleMode } = useViewer();
  const { isLoading, emergencyNumber, hasTraveled } = useEmergencySettings();
  if (isSimpleMode && isLoading) return null;
  return isSimpleMode && emergencyNumber && !hasTraveled ? <UnlockScreen /> : <CountryList />;
}
