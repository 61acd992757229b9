import { THEME_CHOICES } from '@steady/domain/entities/person';
import { LANGUAGES } from '@steady/domain/fields';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/fields/choice-field';
import { usePreference } from './use-preference';

const TEXT_SCALES = [
  { name: 'standard', value: 1 },
  { name: 'large', value: 1.25 },
  { name: 'larger', value: 1.5 },
  { name: 'largest', value: 2 },
] as const;

/** The screen itself is the preview: each choice applies at once. */
export function DisplayPreferences() {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        {...usePreference('language')}
      />
      <ChoiceField<number>
        label={t('settings.textSize')}
        options={TEXT_SCALES.map(({ name, value }) => ({
          value,
          label: t(`settings.textSizes.${name}`),
        }))}
        {...usePreference('textScale')}
      />
      <ChoiceField
        label={t('settings.theme')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        {...usePreference('theme')}
      />
    </>
  );
}
