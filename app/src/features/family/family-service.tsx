import { usePathname } from 'expo-router';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { endedProfileIdsValue } from '../../data/profiles/ended-profiles';
import { useViewer } from '../../data/subject/viewer';
import { DoseConflictBanner } from './banners/dose-conflict-banner';
import { EndedProfileBanner } from './banners/ended-profile-banner';
import { NewOwnerBanner } from './banners/new-owner-banner';
import { ZoneBanner } from './banners/zone-banner';
import { useFollowDestination } from './destination';
import { useProfileIds } from './use-person';

const BANNER_PATHS = ['/', '/today', '/health'];

function AccountBanners() {
  const profileIds = useProfileIds();
  const [endedIds] = useLocalValue(endedProfileIdsValue);
  return (
    <>
      {profileIds.map((id) => (
        <DoseConflictBanner key={id} ownerId={id} />
      ))}
      {endedIds.map((id) => (
        <EndedProfileBanner key={id} ownerId={id} />
      ))}
      <NewOwnerBanner />
    </>
  );
}

/** Changes person on request, and shows the family's banners. A profile sees only its own. */
export function FamilyService() {
  const { subject, isSimpleMode } = useViewer();
  const pathname = usePathname();
  useFollowDestination();

  if (isSimpleMode || !BANNER_PATHS.includes(pathname)) return null;
  return (
    <>
      <DoseConflictBanner ownerId={subject.ownerId} />
      {subject.kind === 'own' ? <AccountBanners /> : <ZoneBanner />}
    </>
  );
}
