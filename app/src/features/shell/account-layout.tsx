import { AccountRequired } from './account-required';
import { StackLayout } from './stack-layout';

/** The routes that need an account. Calm, Cards and Crisis are outside it. */
export function AccountLayout() {
  return (
    <AccountRequired>
      <StackLayout />
    </AccountRequired>
  );
}
