import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { Picture } from '../pictures/picture';
import { ACTIVITY_PICTURES } from './activity-tile';

interface SetupScreenProps {
  activity: 'breathing' | 'timer';
  onStart: () => void;
  /** The activity's options. */
  children: ReactNode;
}

export function SetupScreen({ activity, onStart, children }: SetupScreenProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const startButton = (
    <Button size="large" variant="calm" icon={Play} label={t('calm.start')} onPress={onStart} />
  );

  // With large text the footer scrolls, which would put Start out of sight.
  return (
    <Screen title={t(`calm.${activity}.title`)} footer={!isLargeText && startButton}>
      {isLargeText && startButton}
      <Panel tone="calmTint" style={{ alignItems: 'center', paddingVertical: 24 }}>
        <Picture picture={ACTIVITY_PICTURES[activity]} size={72} />
        <Text centered>{t(`calm.${activity}.introduction`)}</Text>
      </Panel>
      {children}
    </Screen>
  );
}
