import type { Language } from '@steady/domain/fields';
import type { Entitlement } from '@steady/domain/plans/entitlement';
import type { Offering, PlanId } from '@steady/domain/plans/offerings';
import type { Session } from '../session/stored-session';

/** Sells plans to the signed-in account. An entry point injects the implementation. */
export interface BillingService {
  /** How payment is taken. It is shown with the prices and before each purchase. */
  paymentNotice: Record<Language, string>;
  getOfferings: () => Promise<Offering[]>;
  /** `purchased` means that the server has recorded it. */
  purchase: (planId: PlanId) => Promise<'purchased' | 'canceled'>;
  /** Sends earlier purchases to the server again, and resolves to the resulting entitlement. */
  restorePurchases: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

export type CreateBilling = (session: Session) => BillingService;
