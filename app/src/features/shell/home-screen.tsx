import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { Redirect } from 'expo-router';
import { getReadValue } from '../../data/queries/read';
import { useRecord } from '../../data/queries/use-records';
import { useSession } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { createLazyScreen } from '../../ui/lazy-screen';
import { TodayScreen } from '../today/today-screen';

const CircleScreen = createLazyScreen(async () => (await import('../lazy-exports')).CircleScreen);

/** Preferences that are missing or unreadable do not mean that setup is due: it would replace them. */
function HomeBeforeSetup() {
  const read = useRecord('preferences', SINGLETON_ID);
  if (read.status === 'loading') return null;
  return getReadValue(read) ? <Redirect href="/setup" /> : <TodayScreen />;
}

export function HomeScreen() {
  const { session } = useSession();
  const { role, setupComplete } = useViewer().preferences;
  if (!session) return <Redirect href="/welcome" />;
  if (!setupComplete) return <HomeBeforeSetup />;
  return role === 'caregiver' ? <CircleScreen /> : <TodayScreen />;
}
