import { AccountLayout } from '../../features/shell/account-layout';

export default AccountLayout;
