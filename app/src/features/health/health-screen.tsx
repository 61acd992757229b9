import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { SegmentedTabs } from '../../ui/fields/segmented-tabs';
import { DoseConflictPanels } from '../family/dose-conflicts';
import { AppointmentsTab } from './appointments/appointments-tab';
import { LogTab } from './log/log-tab';
import { MedicationsTab } from './medications/medications-tab';

const TAB_NAMES = ['medications', 'appointments', 'log'] as const;
const TAB_SCREENS = { medications: MedicationsTab, appointments: AppointmentsTab, log: LogTab };

export function HealthScreen() {
  const { t } = useTranslation();
  const { kind } = useSubject();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const tabName = TAB_NAMES.find((name) => name === tab) ?? 'medications';
  const TabScreen = TAB_SCREENS[tabName];
  return (
    <TabScreen
      tabs={
        <>
          <SegmentedTabs
            label={t('health.title')}
            options={TAB_NAMES.map((value) => ({ value, label: t(`health.tabs.${value}`) }))}
            value={tabName}
            onChange={(name) => router.setParams({ tab: name })}
          />
          {kind === 'linked' && tabName === 'medications' && <DoseConflictPanels />}
        </>
      }
    />
  );
}
