import Play from '@lucide/icons/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../ui/layout';
import { MainButton } from '../../ui/main-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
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
  return (
    <Screen
      title={t(`calm.${activity}.title`)}
      mainAction={
        <MainButton variant="calm" icon={Play} label={t('calm.start')} onPress={onStart} />
      }
    >
      <Panel tone="calmTint" style={{ alignItems: 'center', paddingVertical: 24 }}>
        <Picture picture={ACTIVITY_PICTURES[activity]} size={72} />
        <Text centered>{t(`calm.${activity}.introduction`)}</Text>
      </Panel>
      {children}
    </Screen>
  );
}
