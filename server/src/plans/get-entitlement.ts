import type { Handler } from '../api/handler';
import { loadEntitlement } from './load-entitlement';

export const getEntitlement: Handler<'getEntitlement'> = (_input, { store, clock, accountId }) =>
  loadEntitlement(store, accountId, clock.now());
