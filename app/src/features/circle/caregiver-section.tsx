import type { CaregiverLink } from '@steady/domain/api/circle';
import { hasDuplicateName } from '@steady/domain/circle/duplicate-names';
import { router } from 'expo-router';
import UserPlus from '@lucide/icons/icons/user-plus';
import Users from '@lucide/icons/icons/users';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details';
import { Avatar, IconAvatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { ReadView } from '../../ui/read-view';
import { RequestNotice } from './request-notice';
import { useCaregiverLinks } from './use-caregiver-links';

function CaregiverRow({ link, showsEmail }: { link: CaregiverLink; showsEmail: boolean }) {
  const { t } = useTranslation();
  const summary = t('circle.caregivers.permissionCount', { count: link.permissions.length });
  const status = link.isGuardian
    ? t('circle.caregivers.guardian')
    : joinDetails(t('circle.caregivers.linked'), summary);
  return (
    <ListRow
      leading={<Avatar name={link.name} />}
      title={link.name}
      detail={joinDetails(showsEmail && link.email, status)}
      onPress={() => router.push(`/circle/${link.id}`)}
    />
  );
}

function CaregiverList({ links, isPrimary }: { links: CaregiverLink[]; isPrimary: boolean }) {
  const { t } = useTranslation();
  const requests = links.filter(({ status }) => status === 'pending');
  const activeLinks = links.filter(({ status }) => status === 'active');
  const showsEmptyState = isPrimary && requests.length + activeLinks.length === 0;
  const openInvite = () => router.push('/circle/invite');

  if (showsEmptyState) {
    return (
      <EmptyState
        picture={<Icon glyph={Users} color="primary" size={48} />}
        title={t('circle.caregivers.emptyTitle')}
        text={t('circle.caregivers.emptyText')}
      >
        <Button
          variant="primary"
          icon={UserPlus}
          label={t('circle.invite.title')}
          onPress={openInvite}
        />{' '}
      </EmptyState>
    );
  }
  return (
    <>
      {requests.map((link) => (
        <RequestNotice key={link.id} link={link} onOpen={() => router.push(`/circle/${link.id}`)} />
      ))}
      <List>
        {activeLinks.map((link) => (
          <CaregiverRow
            key={link.id}
            link={link}
            showsEmail={hasDuplicateName(link, activeLinks)}
          />
        ))}
        <ListRow
          leading={<IconAvatar glyph={UserPlus} />}
          title={t('circle.invite.title')}
          onPress={openInvite}
        />
      </List>
    </>
  );
}

export function CaregiverSection({ isPrimary }: { isPrimary: boolean }) {
  const { t } = useTranslation();
  const read = useCaregiverLinks();
  return (
    <Section title={t('circle.caregivers.title')}>
      <ReadView read={read}>
        {(links) => <CaregiverList links={links} isPrimary={isPrimary} />}
      </ReadView>
    </Section>
  );
}
