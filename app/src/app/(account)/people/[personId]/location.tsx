import { createLazyScreen } from '../../../../ui/lazy-screen';

export default createLazyScreen(
  async () => (await import('../../../../features/location/location-screen')).LocationScreen,
);
