import { COUNTRIES } from '@steady/domain/crisis/countries';
import { suggestCountry } from '@steady/domain/crisis/emergency-number';
import { router } from 'expo-router';
import Phone from '@lucide/icons/icons/phone';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { MainButton } from '../../ui/main-button';
import { Notice } from '../../ui/notice';
import { useEmergencySettings } from './use-emergency-settings';
import { usePhone } from './use-phone';

/** Calls the emergency number. At first use and after travel, it asks for the country first. */
export function EmergencyButton() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { startCall } = usePhone();
  const { isLoading, emergencyNumber, hasTraveled, saveSettings } = useEmergencySettings();
  const buttonProps = { variant: 'help', icon: Phone } as const;
  const openCountryList = () => router.push('/crisis/country');

  if (isLoading) return null;
  if (emergencyNumber && !hasTraveled) {
    return (
      <MainButton
        {...buttonProps}
        label={t('crisis.emergency.call', { number: emergencyNumber })}
        onPress={() => startCall(emergencyNumber)}
      />
    );
  }

  const countryCode = suggestCountry(system.getLocaleSettings());
  if (!countryCode) {
    return (
      <MainButton {...buttonProps} label={t('crisis.emergency.find')} onPress={openCountryList} />
    );
  }
  return (
    <Notice
      tone="helpTint"
      icon={Phone}
      title={t('crisis.emergency.question', { country: t(`crisis.countries.${countryCode}`) })}
      text={t('crisis.emergency.numberThere', { number: COUNTRIES[countryCode].emergencyNumber })}
    >
      <Button
        grow={1}
        label={t('crisis.emergency.confirm')}
        onPress={() => saveSettings({ countryCode, customNumber: '' })}
      />
      <Button grow={1} label={t('crisis.emergency.otherCountry')} onPress={openCountryList} />
    </Notice>
  );
}
