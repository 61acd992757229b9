import { createLazyScreen } from '../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../features/accounts/sign-up-screen')).SignUpScreen,
);
