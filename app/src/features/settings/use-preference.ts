import type { Preferences } from '@steady/domain/entities/person';
import { useViewer } from '../../data/subject/viewer';

/** The props that connect a field to one preference. A change is saved at once. */
export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { savedPreferences, updatePreferences } = useViewer();
  return {
    value: savedPreferences[name],
    onChange: (value: Preferences[Name]) => updatePreferences({ [name]: value }),
  };
}
