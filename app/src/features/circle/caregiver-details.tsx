import type { CaregiverLink } from '@steady/domain/api/circle';
import { router } from 'expo-router';
import Eye from '@lucide/icons/icons/eye';
import MessageSquare from '@lucide/icons/icons/message-square';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CheckList } from '../../ui/check-list';
import { Panel, Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GuardianButton } from '../family/guardian-button';
import { LinkViews } from './link-views';
import { formatPersonPath } from './person-path';
import { UnlinkButton } from './unlink-button';
import { UnsentReductions } from './unsent-reductions';

export function CaregiverDetails({ link }: { link: CaregiverLink }) {
  const { t } = useTranslation();
  const { id, name, email, permissions, recipientId: ownerId, caregiverId: viewAs } = link;

  if (link.isGuardian) {
    return (
      <Screen title={name} subtitle={email}>
        <Notice
          tone="tint"
          title={t('circle.caregivers.guardian')}
          text={t('circle.link.guardian', { name })}
        />
        <GuardianButton link={link} />
      </Screen>
    );
  }
  return (
    <Screen title={name} subtitle={email}>
      <UnsentReductions />
      <Button
        variant="primary"
        icon={Eye}
        label={t('circle.link.seeAs', { name })}
        onPress={() => router.push(formatPersonPath({ ownerId, viewAs }))}
      />
      <Section title={t('circle.link.allowed', { name })}>
        <Panel gap={16}>
          {permissions.length === 0 ? (
            <Text>{t('circle.link.nothingAllowed', { name })}</Text>
          ) : (
            <CheckList
              items={permissions.map((permission) => t(`circle.permissions.${permission}.label`))}
            />
          )}
          <Button
            label={t('circle.link.change')}
            onPress={() => router.push(`/circle/${id}/permissions`)}
          />
        </Panel>
      </Section>
      <List>
        <ListRow
          icon={MessageSquare}
          title={t('alerts.notes.title')}
          onPress={() => router.push(`/notes/${id}`)}
        />
      </List>
      <LinkViews linkId={id} name={name} />
      <GuardianButton link={link} />
      <UnlinkButton linkId={id} name={name} side="asRecipient" />
    </Screen>
  );
}
