import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { Button } from '../../ui/button';
import { Panel, Row, Section } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { ReadView } from '../../ui/read-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { InviteCode } from './invite-code';
import { RequestNotice } from './request-notice';
import { useCaregiverLinks } from './use-caregiver-links';

const STEPS = ['give', 'enter', 'choose'] as const;

function InviteSteps() {
  const { t } = useTranslation();
  return (
    <Section title={t('circle.invite.stepsTitle')}>
      <Panel>
        {STEPS.map((step, index) => (
          <Row key={step} style={{ alignItems: 'flex-start' }}>
            <Text variant="strong" color="primary" style={{ flexShrink: 0, minWidth: 18 }}>
              {`${index + 1}.`}
            </Text>
            <Text>{t(`circle.invite.steps.${step}`)}</Text>
          </Row>
        ))}
        <Text variant="secondary">{t('circle.invite.nothingYet')}</Text>
      </Panel>
    </Section>
  );
}

export function InviteScreen() {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const { ownerId } = useSubject();
  const showMessage = useShowMessage();
  const read = useRemoteQuery('getInvite', { ownerId });
  const links = getReadValue(useCaregiverLinks()) ?? [];
  const requests = links.filter(({ status }) => status === 'pending');

  async function createInvite(): Promise<void> {
    await callApi('createInvite', { ownerId });
    signals.emit({ topic: 'account' });
    showMessage(null);
  }

  async function cancelInvite(): Promise<void> {
    await callApi('cancelInvite', { ownerId });
    signals.emit({ topic: 'account' });
    showMessage({ text: t('circle.invite.canceled') });
  }

  const footer = getReadValue(read)?.invite ? (
    <Button label={t('circle.invite.cancel')} onPress={cancelInvite} />
  ) : (
    <Button
      variant={requests.length === 0 ? 'primary' : 'secondary'}
      label={t('circle.invite.create')}
      onPress={createInvite}
    />
  );

  return (
    <Screen title={t('circle.invite.title')} footer={read.status === 'ready' && footer}>
      {requests.map((link) => (
        <RequestNotice
          key={link.id}
          link={link}
          onOpen={() => router.replace(`/circle/${link.id}`)}
        />
      ))}
      <ReadView read={read}>{({ invite }) => invite && <InviteCode {...invite} />}</ReadView>
      <InviteSteps />
    </Screen>
  );
}
