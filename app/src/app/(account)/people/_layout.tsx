import { StackLayout } from '../../../features/shell/stack-layout';

// Expo Router compares `personId` only for a route named exactly `[personId]`. Without this
// navigator, a link to one person opens inside the screens of the person who is already open.
export default StackLayout;
