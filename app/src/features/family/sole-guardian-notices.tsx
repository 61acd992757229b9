import { router } from 'expo-router';
import Users from '@lucide/icons/icons/users';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { knownLinksValue } from '../circle/sync-links';
import { usePerson, useProfileIds } from './use-person';

function SoleGuardianNotice({ id }: { id: string }) {
  const { t } = useTranslation();
  const { name } = usePerson(id);
  return (
    <Notice
      icon={Users}
      tone="surface"
      title={t('family.deletion.blockedTitle', { name })}
      text={t('family.deletion.blockedText')}
    >
      <Button
        size="small"
        label={t('family.deletion.openProfile')}
        spokenLabel={`${t('family.deletion.openProfile')}: ${name}`}
        onPress={() => router.push(`/family/${id}`)}
      />
    </Notice>
  );
}

/** One notice for each profile that keeps the account from being deleted. */
export function SoleGuardianNotices() {
  const [known] = useLocalValue(knownLinksValue);
  const guardianLinks = (known?.caregiverLinks ?? []).filter(
    ({ isGuardian, status }) => isGuardian && status === 'active',
  );
  return useProfileIds()
    .filter((id) => guardianLinks.filter(({ recipientId }) => recipientId === id).length < 2)
    .map((id) => <SoleGuardianNotice key={id} id={id} />);
}
