import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DisplayPreferences } from './display-preferences';
import { CommunicationChoice, RoleChoice } from './picture-preferences';
import { SensoryPreferences } from './sensory-preferences';

const STEPS = [
  { name: 'role', Fields: RoleChoice },
  { name: 'display', Fields: DisplayPreferences },
  { name: 'senses', Fields: SensoryPreferences },
  { name: 'communication', Fields: CommunicationChoice },
] as const;

export function SetupScreen() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = useViewer();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Fields } = STEPS[stepIndex] ?? STEPS[0];
  const footer =
    stepIndex === STEPS.length - 1 ? (
      <Button
        variant="primary"
        label={t('settings.setup.finish')}
        onPress={() => updatePreferences({ setupComplete: true })}
      />
    ) : (
      <Button
        variant="primary"
        label={t('settings.setup.next')}
        onPress={() => setStepIndex(stepIndex + 1)}
      />
    );

  if (preferences.setupComplete) return <Redirect href="/" />;
  return (
    <Screen
      key={name}
      kind={stepIndex === 0 ? 'root' : 'page'}
      title={t(`settings.setup.${name}`)}
      subtitle={t('settings.setup.progress', { number: stepIndex + 1, total: STEPS.length })}
      onBack={() => setStepIndex(stepIndex - 1)}
      footer={footer}
    >
      <Fields />
      <Text variant="secondary">{t('settings.setup.changeLater')}</Text>
    </Screen>
  );
}
