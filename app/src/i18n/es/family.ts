import type * as en from '../en/family';
import type { Translation } from '../translation';

export const family: Translation<typeof en.family> = {};

export const familyErrors: Translation<typeof en.familyErrors> = {};
