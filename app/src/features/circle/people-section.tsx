import type { EndpointOutput } from '@steady/domain/api/contract';
import { router } from 'expo-router';
import Clock from '@lucide/icons/icons/clock';
import KeyRound from '@lucide/icons/icons/key-round';
import Plus from '@lucide/icons/icons/plus';
import Users from '@lucide/icons/icons/users';
import { useTranslation } from 'react-i18next';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';
import { IconAvatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { ReadView } from '../../ui/read-view';
import { useProfileIds } from '../family/use-person';
import { PeopleList } from './people-list';
import { ProfileList } from './profile-list';
import { useFormatAge } from './use-format-age';

function SentRequest({ linkId, createdAt }: { linkId: string; createdAt: number }) {
  const { t } = useTranslation();
  const { callApi, signals } = useWorkspace();
  const formatAge = useFormatAge();

  async function withdrawRequest(): Promise<void> {
    await callApi('revokeLink', { linkId });
    signals.emit({ topic: 'account' });
  }

  return (
    <Notice
      tone="surface"
      icon={Clock}
      title={t('circle.people.waiting')}
      text={t('circle.people.sent', { age: formatAge(createdAt) })}
    >
      <Button size="small" label={t('circle.people.withdraw')} onPress={withdrawRequest} />
    </Notice>
  );
}

function PeopleAndRequests({
  people,
  requests,
  isPrimary,
}: EndpointOutput<'listLinkedPeople'> & { isPrimary: boolean }) {
  const { t } = useTranslation();
  const showsEmptyState = isPrimary && people.length + requests.length === 0;
  const openJoin = () => router.push('/circle/join');
  const openNewProfile = () => router.push('/family/new');

  if (showsEmptyState) {
    return (
      <EmptyState
        picture={<Icon glyph={Users} color="primary" size={48} />}
        title={t('circle.people.emptyTitle')}
        text={t('circle.people.emptyText')}
      >
        <Button
          variant="primary"
          icon={KeyRound}
          label={t('circle.join.title')}
          onPress={openJoin}
        />
        <Button icon={Plus} label={t('family.list.addForChild')} onPress={openNewProfile} />{' '}
      </EmptyState>
    );
  }
  return (
    <>
      {people.length > 0 && <PeopleList people={people} />}
      {requests.map((request) => (
        <SentRequest key={request.linkId} {...request} />
      ))}
      <List>
        <ListRow
          leading={<IconAvatar glyph={KeyRound} />}
          title={t('circle.join.title')}
          onPress={openJoin}
        />
        <ListRow
          leading={<IconAvatar glyph={Plus} />}
          title={t('family.list.addForChild')}
          onPress={openNewProfile}
        />
      </List>
    </>
  );
}

export function PeopleSection({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation();
  const read = useRemoteQuery('listLinkedPeople', {});
  const profileIds = useProfileIds();
  const hasProfiles = profileIds.length > 0;
  return (
    <Section title={t('circle.people.title')}>
      {hasProfiles && <ProfileList profileIds={profileIds} />}
      <ReadView read={read}>
        {({ people, requests }) => (
          <PeopleAndRequests
            people={people.filter(({ id }) => !profileIds.includes(id))}
            requests={requests}
            isPrimary={isPrimary && !hasProfiles}
          />
        )}
      </ReadView>
    </Section>
  );
}
