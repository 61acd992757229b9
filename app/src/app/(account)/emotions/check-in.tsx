import { createLazyScreen } from '../../../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../../../features/emotions/check-in-screen')).CheckInScreen,
);
