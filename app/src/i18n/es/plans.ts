import type * as en from '../en/plans';
import type { Translation } from '../translation';

export const plans: Translation<typeof en.plans> = {};

export const plansErrors: Translation<typeof en.plansErrors> = {};
