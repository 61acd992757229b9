import { requirePassword } from '../accounts/passwords';
import type { Handler } from '../api/handler';

export const checkPassword: Handler<'checkPassword'> = async ({ password }, context) => {
  await requirePassword(context, password);
  return {};
};
