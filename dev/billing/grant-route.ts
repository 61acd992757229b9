import { authenticateToken } from '@steady/server/accounts/sessions';
import type { Server } from '@steady/server/create-server';
import * as z from 'zod';
import { GRANT_PATH } from './grant-path';
import { grantPlan } from './grant-plan';

const bodySchema = z.object({ planId: z.string() });

/** Lets a signed-in user grant themselves any plan. The production server has no such route. */
export function registerGrantRoute({ app, context }: Server): void {
  app.post(GRANT_PATH, { schema: { hide: true } }, async ({ headers, body }) => {
    const token = headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const { accountId } = await authenticateToken(token, context);
    await grantPlan(context, accountId, bodySchema.parse(body).planId);
    return {};
  });
}
