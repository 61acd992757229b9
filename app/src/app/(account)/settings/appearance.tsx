import { createLazyScreen } from '../../../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../../../features/settings/appearance-screen')).AppearanceScreen,
);
