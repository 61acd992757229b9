import { createLazyScreen } from '../../../ui/lazy-screen';

export default createLazyScreen(
  async () =>
    (await import('../../../features/accounts/delete-account-screen')).DeleteAccountScreen,
);
