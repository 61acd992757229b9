import { findCountryCode } from '@steady/domain/crisis/countries';
import { getEmergencyNumber } from '@steady/domain/crisis/emergency-number';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { EmergencySettings } from '@steady/domain/entities/support';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { getReadValue } from '../../data/queries/read';
import { useRecord } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';

const unsavedSettingsValue: LocalValue<EmergencySettings | null> = {
  key: 'crisis.unsavedEmergencySettings',
  defaultValue: null,
  isMemoryOnly: true,
};

export function useEmergencySettings() {
  const { writeEdits } = useSubject();
  const read = useRecord('emergencySettings', SINGLETON_ID);
  const [unsavedSettings, setUnsavedSettings] = useLocalValue(unsavedSettingsValue);
  const settings = unsavedSettings ?? getReadValue(read) ?? null;

  /** The emergency number must work without storage, so a failed write is kept in memory. */
  async function saveSettings(data: EmergencySettings): Promise<void> {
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
    saveSettings,
  };
}
