import type { Permission } from '@steady/domain/access/permissions';
import type { CaregiverLink } from '@steady/domain/api/circle';
import { getErrorCode } from '@steady/domain/api/errors';
import { router } from 'expo-router';
import Check from '@lucide/icons/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { Button } from '../../ui/button';
import { Panel, Row } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PermissionsField } from './permissions-field';
import { syncLinks } from './sync-links';

function CircleFullSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();

  function openSeats(): void {
    onClose();
    router.push('/settings/seats');
  }

  return (
    <Sheet title={t('errors.circleFull')} onClose={onClose}>
      <Text>{t('circle.request.fullText')}</Text>
      <Button variant="primary" label={t('circle.request.addSeat')} onPress={openSeats} />
    </Sheet>
  );
}

export function RequestForm({ link }: { link: CaregiverLink }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showMessage = useShowMessage();
  const [permissions, setPermissions] = useState<Permission[]>([]);
  const [isCircleFull, setIsCircleFull] = useState(false);
  const { id: linkId, name, email, isEmailVerified } = link;

  async function acceptRequest(): Promise<void> {
    try {
      await workspace.callApi('acceptLink', { linkId, permissions });
    } catch (error) {
      if (getErrorCode(error) !== 'circleFull') throw error;
      setIsCircleFull(true);
      return;
    }
    showMessage({ text: t('circle.request.accepted', { name }) });
    await syncLinks(workspace);
  }

  async function declineRequest(): Promise<void> {
    await workspace.callApi('revokeLink', { linkId });
    workspace.signals.emit({ topic: 'account' });
    navigateBack();
  }

  return (
    <Screen
      title={t('circle.request.title', { name })}
      footer={
        <Row wrap>
          <Button
            variant="primary"
            icon={Check}
            grow={2}
            label={t('circle.request.accept')}
            onPress={acceptRequest}
          />
          <Button grow={1} label={t('circle.request.decline')} onPress={declineRequest} />
        </Row>
      }
    >
      <Panel gap={4}>
        <Text variant="strong">{email}</Text>
        {!isEmailVerified && <Text variant="secondary">{t('circle.request.unverifiedEmail')}</Text>}
        <Text variant="secondary">{t('circle.request.checkIdentity')}</Text>
      </Panel>
      <Text>{t('circle.request.choose', { name })}</Text>
      <PermissionsField value={permissions} onChange={setPermissions} />
      {isCircleFull && <CircleFullSheet onClose={() => setIsCircleFull(false)} />}
    </Screen>
  );
}
