import { HIDEABLE_FEATURES } from '@steady/domain/entities/person';
import { useTranslation } from 'react-i18next';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Section } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CommunicationChoice, DayStructureChoice, RoleChoice } from './picture-preferences';
import { usePreference } from './use-preference';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const hidden = usePreference('hiddenFeatures');
  return (
    <Screen title={t('settings.sections.preferences')}>
      <CommunicationChoice />
      <DayStructureChoice />
      <RoleChoice />
      <Section title={t('settings.visibleFeatures')}>
        <List>
          {HIDEABLE_FEATURES.map((feature) => (
            <ToggleField
              key={feature}
              label={t(`settings.features.${feature}`)}
              value={!hidden.value.includes(feature)}
              onChange={(isShown) =>
                hidden.onChange(
                  isShown
                    ? hidden.value.filter((name) => name !== feature)
                    : [...hidden.value, feature],
                )
              }
            />
          ))}
          <ToggleField
            label={t('settings.features.percentages')}
            {...usePreference('showPercentages')}
          />
        </List>
        <Text variant="secondary">{t('settings.visibleFeaturesHint')}</Text>
      </Section>
    </Screen>
  );
}
