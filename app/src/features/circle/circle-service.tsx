import { router, usePathname } from 'expo-router';
import UserPlus from '@lucide/icons/icons/user-plus';
import { useTranslation } from 'react-i18next';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { getReadValue } from '../../data/queries/read';
import { useViewer } from '../../data/subject/viewer';
import { Banner } from '../../ui/banner';
import { useEntitlement } from '../plans/use-entitlement';
import { UnsentReductionsBanner } from './unsent-reductions';
import { useCaregiverLinks } from './use-caregiver-links';

const postponedLinkIdsValue: LocalValue<string[]> = { key: 'postponedLinkIds', defaultValue: [] };

/** Keeps the cached links and entitlement current, and shows Circle's banners above Today. */
export function CircleService() {
  const { t } = useTranslation();
  const { preferences, isSimpleMode } = useViewer();
  const [postponedIds, setPostponedIds] = useLocalValue(postponedLinkIdsValue);
  const links = getReadValue(useCaregiverLinks()) ?? [];
  const isOnToday = usePathname() === (preferences.role === 'recipient' ? '/' : '/today');
  useEntitlement();

  const requests = links.filter(({ status }) => status === 'pending');
  const request = requests.find(({ id }) => !postponedIds.includes(id));
  if (!isOnToday || isSimpleMode) return null;
  if (!request) return <UnsentReductionsBanner />;
  return (
    <Banner
      icon={UserPlus}
      tone="tint"
      text={t('circle.request.title', { name: request.name })}
      actions={[
        { label: t('circle.request.open'), onPress: () => router.push(`/circle/${request.id}`) },
        {
          label: t('circle.request.later'),
          onPress: () => setPostponedIds(requests.map(({ id }) => id)),
        },
      ]}
    />
  );
}
