import { createLazyScreen } from '../../../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../../../features/follow/follow-screen')).FollowScreen,
);
