import { createLazyScreen } from '../../../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../../../features/lazy-exports')).CalendarFilesScreen,
);
