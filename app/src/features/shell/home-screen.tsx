import { Redirect } from 'expo-router';
import { useSession } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { createLazyScreen } from '../../ui/lazy-screen';

const TodayScreen = createLazyScreen(
  async () => (await import('../today/today-screen')).TodayScreen,
);
const CircleScreen = createLazyScreen(
  async () => (await import('../circle/circle-screen')).CircleScreen,
);

export function HomeScreen() {
  const { session, hasStorage } = useSession();
  const { role, setupComplete } = useViewer().preferences;
  if (!session) return <Redirect href="/welcome" />;
  if (hasStorage && !setupComplete) return <Redirect href="/setup" />;
  return role === 'caregiver' ? <CircleScreen /> : <TodayScreen />;
}
