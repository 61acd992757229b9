import { createLazyScreen } from '../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../features/profile/about-me-screen')).AboutMeScreen,
);
