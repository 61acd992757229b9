import { signIn } from './sign-in';
import { signOut } from './sign-out';
import { signUp } from './sign-up';
import { accountsTable, rateLimitsTable, sessionsTable } from './tables';

export const accounts = {
  handlers: { signUp, signIn, signOut },
  jobs: [],
  tables: [accountsTable, sessionsTable, rateLimitsTable],
};
