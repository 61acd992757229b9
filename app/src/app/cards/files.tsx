import { createLazyScreen } from '../../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../../features/board-files/board-files-screen')).BoardFilesScreen,
);
