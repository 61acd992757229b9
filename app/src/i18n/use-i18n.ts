import { LANGUAGES, type Language } from '@steady/domain/fields';
import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';
import { findLoadedI18n, loadI18n } from './i18n';

/** The previous language stays while `language` loads, and any loaded one is used if that fails. */
export function useI18n(language: Language): I18n | undefined {
  const [lastI18n, setLastI18n] = useState(() => findLoadedI18n(language));
  useEffect(() => {
    void loadI18n(language)
      .catch(() => LANGUAGES.map(findLoadedI18n).find(Boolean))
      .then(setLastI18n);
  }, [language]);
  return findLoadedI18n(language) ?? lastI18n;
}
