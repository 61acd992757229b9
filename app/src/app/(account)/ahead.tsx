import { createLazyScreen } from '../../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../../features/today/ahead/ahead-screen')).AheadScreen,
);
