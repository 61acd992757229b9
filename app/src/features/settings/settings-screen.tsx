import { router } from 'expo-router';
import AudioLines from '@lucide/icons/icons/audio-lines';
import Bell from '@lucide/icons/icons/bell';
import CreditCard from '@lucide/icons/icons/credit-card';
import Download from '@lucide/icons/icons/download';
import KeyRound from '@lucide/icons/icons/key-round';
import LogOut from '@lucide/icons/icons/log-out';
import Palette from '@lucide/icons/icons/palette';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import User from '@lucide/icons/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SignOutSheet } from '../accounts/sign-out-sheet';
import { NameSheet } from './name-sheet';

/** Each name is also its route under `/settings`. */
const ICONS = {
  appearance: Palette,
  preferences: SlidersHorizontal,
  notifications: Bell,
  voice: AudioLines,
  account: KeyRound,
  subscription: CreditCard,
  data: Download,
};

export function SettingsScreen() {
  const { t } = useTranslation();
  const { subject, preferences } = useViewer();
  const { displayName, hiddenFeatures } = preferences;
  const hasAccount = subject.kind === 'own';
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const renderRow = (name: keyof typeof ICONS) => (
    <ListRow
      icon={ICONS[name]}
      title={t(`settings.sections.${name}`)}
      onPress={() => router.push(`/settings/${name}`)}
    />
  );

  return (
    <Screen title={t('shell.more.settings')}>
      <Section title={t('settings.personal')}>
        <List>
          <ListRow
            icon={User}
            title={t('accounts.name')}
            detail={displayName}
            onPress={() => setOpenSheet('name')}
          />
          {renderRow('appearance')}
          {renderRow('preferences')}
          {renderRow('notifications')}
          {!hiddenFeatures.includes('assistant') && renderRow('voice')}
        </List>
      </Section>
      <Section title={t('settings.accountAndData')}>
        <List>
          {hasAccount && renderRow('account')}
          {hasAccount && renderRow('subscription')}
          {!hasAccount && (
            <ListRow
              icon={KeyRound}
              title={t('family.list.manage')}
              onPress={() => router.push(`/family/${subject.ownerId}`)}
            />
          )}
          {renderRow('data')}
        </List>
      </Section>
      {hasAccount && (
        <Button
          icon={LogOut}
          label={t('accounts.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
      )}
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
}
