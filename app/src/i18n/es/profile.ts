import type * as en from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof en.profile> = {};
