import type { Session } from '../session/stored-session';

export type BillingService = object;
export type CreateBilling = (session: Session) => BillingService;
