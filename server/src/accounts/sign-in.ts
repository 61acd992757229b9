import { verify } from '@node-rs/argon2';
import { ApiError } from '@steady/domain/api/errors';
import type { Handler } from '../api/handler';
import { startSession } from './sessions';
import { accountsTable } from './tables';

export const signIn: Handler<'signIn'> = async ({ email, password, deviceName }, context) => {
  const [account] = await context.store.find(accountsTable, { email });
  if (!account || !(await verify(account.passwordHash, password))) {
    throw new ApiError('wrongCredentials');
  }
  return startSession(context.store, account, deviceName, context);
};
