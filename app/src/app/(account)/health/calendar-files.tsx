import { createLazyScreen } from '../../../ui/lazy-screen';

export default createLazyScreen(
  async () =>
    (await import('../../../features/calendar-files/calendar-files-screen')).CalendarFilesScreen,
);
