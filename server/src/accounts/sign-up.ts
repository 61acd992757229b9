import { randomUUID } from 'node:crypto';
import type { SessionGrant } from '@steady/domain/api/accounts';
import type { EndpointInput } from '@steady/domain/api/contract';
import { ApiError } from '@steady/domain/api/errors';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { Handler } from '../api/handler';
import type { ServerContext } from '../context';
import { applyEdits } from '../records/apply-edits';
import { createPerson } from '../records/people';
import { PUBLIC_CALLS_PER_ADDRESS } from './limits';
import { hashNewPassword } from './passwords';
import { consumeAttempt } from './rate-limit';
import { startSession } from './sessions';
import { accountsTable } from './tables';

export async function createAccount(
  input: EndpointInput<'signUp'>,
  passwordHash: string,
  context: ServerContext,
): Promise<SessionGrant> {
  const { email, displayName, language, zone } = input;
  const id = randomUUID();
  const now = context.clock.now();
  const account = {
    id,
    email,
    isEmailVerified: false,
    passwordHash,
    passwordSetAt: now,
    createdAt: now,
  };

  return context.store.transaction([`email:${email}`], async (transaction) => {
    const [existing] = await transaction.find(accountsTable, { email });
    if (existing) throw new ApiError('emailTaken');
    await transaction.put(accountsTable, [account]);
    await createPerson(transaction, id, now);
    await applyEdits(transaction, { ownerId: id, actorId: id, now }, [
      { entity: 'preferences', id: SINGLETON_ID, data: { displayName, language } },
      { entity: 'zoneChange', id: randomUUID(), data: { zone, from: now } },
    ]);
    return startSession(transaction, account, input.deviceName, context);
  });
}

export const signUp: Handler<'signUp'> = async (input, context) => {
  await consumeAttempt(context, PUBLIC_CALLS_PER_ADDRESS, context.clientAddress);
  return createAccount(input, await hashNewPassword(input.password, input.email), context);
};
