import { preferences, type Preferences } from '@steady/domain/entities/person';
import { LANGUAGES } from '@steady/domain/fields';
import type { System } from '../../device/system/types';

/** The preferences of someone who has saved none: the defaults, in the device's language. */
export function getDefaultPreferences(system: System): Preferences {
  const [language = 'en'] = system
    .getLocaleSettings()
    .languageTags.flatMap((tag) => LANGUAGES.filter((code) => tag.split('-')[0] === code));
  return preferences.schema.parse({ language });
}
