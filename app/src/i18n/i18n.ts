import './plural-rules';
import type { Language } from '@steady/domain/fields';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STRINGS = { en, es };
const instances: Partial<Record<Language, I18n>> = {};

function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: STRINGS[language] } },
    initAsync: false,
    // React renders text as text. Code that builds HTML escapes on its own.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so text for another language needs no global switch. */
export function getI18n(language: Language): I18n {
  return (instances[language] ??= createI18n(language));
}
