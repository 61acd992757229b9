import { router } from 'expo-router';
import ChartColumn from '@lucide/icons/icons/chart-column';
import Heart from '@lucide/icons/icons/heart';
import HouseHeart from '@lucide/icons/icons/house-heart';
import IdCard from '@lucide/icons/icons/id-card';
import ListChecks from '@lucide/icons/icons/list-checks';
import Lock from '@lucide/icons/icons/lock';
import MapPin from '@lucide/icons/icons/map-pin';
import Pill from '@lucide/icons/icons/pill';
import Printer from '@lucide/icons/icons/printer';
import Settings from '@lucide/icons/icons/settings';
import Sun from '@lucide/icons/icons/sun';
import Users from '@lucide/icons/icons/users';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Section, TwoColumns } from '../../ui/layout';
import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SyncRow } from '../sync/sync-row';
import { AccountRequired } from './account-required';

/** Each name is also its route. */
const ICONS = {
  today: Sun,
  routines: ListChecks,
  health: Pill,
  emotions: Heart,
  insights: ChartColumn,
  profile: IdCard,
  circle: Users,
  family: HouseHeart,
  'simple-mode': Lock,
  location: MapPin,
  print: Printer,
  settings: Settings,
};

export function MoreScreen() {
  const { t } = useTranslation();
  const { role, hiddenFeatures, displayName } = useViewer().preferences;
  const hiddenNames: string[] = [...hiddenFeatures, role === 'caregiver' ? 'circle' : 'today'];

  function getTitle(name: keyof typeof ICONS): string {
    if (name === 'simple-mode') return t('family.simpleMode.title');
    return t(name === 'family' ? 'family.title' : `shell.more.${name}`);
  }

  const renderRows = (...names: (keyof typeof ICONS)[]) =>
    names
      .filter((name) => !hiddenNames.includes(name))
      .map((name) => (
        <ListRow
          key={name}
          title={getTitle(name)}
          icon={ICONS[name]}
          onPress={() => router.push(`/${name}`)}
        />
      ));

  return (
    <AccountRequired>
      <Screen kind="tab" width="full" title={t('shell.tabs.more')} subtitle={displayName}>
        <TwoColumns
          first={
            <Section title={t('shell.more.myDay')}>
              <List>{renderRows('today', 'routines', 'health', 'emotions', 'insights')}</List>
            </Section>
          }
          second={
            <>
              <Section title={t('shell.more.mySupport')}>
                <List>{renderRows('profile', 'circle', 'family', 'location', 'print')}</List>
              </Section>
              <Section title={t('shell.more.app')}>
                <List>
                  {renderRows('settings', 'simple-mode')}
                  <SyncRow />
                </List>
              </Section>
            </>
          }
        />
      </Screen>
    </AccountRequired>
  );
}
