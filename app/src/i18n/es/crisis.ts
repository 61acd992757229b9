import type * as en from '../en/crisis';
import type { Translation } from '../translation';

export const crisis: Translation<typeof en.crisis> = {};
