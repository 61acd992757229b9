import { createLazyScreen } from '../../../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../../../features/cards/edit/edit-screens')).CardEditorScreen,
);
