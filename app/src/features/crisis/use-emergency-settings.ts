import { findCountryCode } from '@steady/domain/crisis/countries';
import { getEmergencyNumber, hasChangedCountry } from '@steady/domain/crisis/emergency-number';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { EmergencySettings } from '@steady/domain/entities/support';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { getReadValue } from '../../data/queries/read';
import { useRecord } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';

const unsavedSettingsValue: LocalValue<EmergencySettings | null> = {
  key: 'crisis.unsavedEmergencySettings',
  isPerPerson: true,
  defaultValue: null,
  isMemoryOnly: true,
};

export function useEmergencySettings() {
  const { writeEdits } = useSubject();
  const { zone } = useDevice().system.getLocaleSettings();
  const read = useRecord('emergencySettings', SINGLETON_ID);
  const [unsavedSettings, setUnsavedSettings] = useLocalValue(unsavedSettingsValue);
  const settings = unsavedSettings ?? getReadValue(read) ?? null;

  /** The emergency number must work without storage, so a failed write is kept in memory. */
  async function saveSettings(choice: EmergencySettings): Promise<void> {
    const data = { ...choice, zone };
    try {
      await writeEdits([{ entity: 'emergencySettings', id: SINGLETON_ID, data }]);
      setUnsavedSettings(null);
    } catch {
      setUnsavedSettings(data);
    }
  }

  return {
    isLoading: read.status === 'loading',
    countryCode: findCountryCode(settings?.countryCode),
    customNumber: settings?.customNumber ?? '',
    emergencyNumber: getEmergencyNumber(settings),
    hasTraveled: hasChangedCountry(settings, zone),
    saveSettings,
  };
}
