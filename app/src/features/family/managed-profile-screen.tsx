import { router } from 'expo-router';
import Download from '@lucide/icons/icons/download';
import KeyRound from '@lucide/icons/icons/key-round';
import Lock from '@lucide/icons/icons/lock';
import Pencil from '@lucide/icons/icons/pencil';
import Users from '@lucide/icons/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { deleteProfile } from '../../data/profiles/delete-profile';
import {
  getFollowsDeviceZoneValue,
  setFollowsDeviceZone,
} from '../../data/session/record-zone-change';
import { useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { DeleteButton } from '../../ui/delete-button';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Panel } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { openDestination } from './destination';
import { PasswordSheet } from './password-sheet';
import { ProfileRoute } from './profile-route';
import type { Person } from './use-person';

function ZoneToggle({ profile: { id, name } }: { profile: Person }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const [followsZone] = useLocalValue(getFollowsDeviceZoneValue(id));
  return (
    <Panel style={{ paddingVertical: 8 }}>
      <ToggleField
        label={t('family.profile.followsZone')}
        hint={t('family.profile.followsZoneHint', { name })}
        value={followsZone}
        onChange={(follows) => setFollowsDeviceZone(workspace, id, device, follows)}
      />
    </Panel>
  );
}

function DeleteProfileButton({ profile: { id, name } }: { profile: Person }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(password: string): Promise<void> {
    await deleteProfile(workspace, id, password);
    openDestination(workspace, { viewerId: workspace.personId, path: '/family' });
  }

  return (
    <>
      <DeleteButton label={t('family.deletion.title')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <PasswordSheet
          title={t('family.deletion.title')}
          effect={t('family.deletion.effect', { name })}
          actionLabel={t('family.deletion.action')}
          variant="help"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ProfileDetails({ profile }: { profile: Person }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { id, name } = profile;
  const openInProfile = (path: string) => openDestination(workspace, { viewerId: id, path });

  return (
    <Screen
      title={name}
      footer={
        <Button
          variant="primary"
          label={t('family.profile.open', { name })}
          onPress={() => openInProfile('/')}
        />
      }
    >
      <List>
        <ListRow
          icon={Pencil}
          title={t('family.editor.editTitle')}
          onPress={() => router.push(`/family/${id}/edit`)}
        />
        <ListRow
          icon={Users}
          title={t('family.profile.caregivers')}
          detail={t('family.profile.caregiversHint')}
          onPress={() => openInProfile('/circle')}
        />
        <ListRow
          icon={Lock}
          title={t('family.simpleMode.title')}
          onPress={() => openInProfile('/simple-mode')}
        />
      </List>
      <ZoneToggle profile={profile} />
      <List>
        <ListRow
          icon={KeyRound}
          title={t('family.handover.title')}
          detail={t('family.handover.hint', { name })}
          onPress={() => router.push(`/family/${id}/handover`)}
        />
        <ListRow
          icon={Download}
          title={t('family.profile.export')}
          onPress={() => router.push(`/settings/data?profileId=${id}`)}
        />
      </List>
      <DeleteProfileButton profile={profile} />
    </Screen>
  );
}

export function ManagedProfileScreen() {
  return <ProfileRoute>{(profile) => <ProfileDetails profile={profile} />}</ProfileRoute>;
}
