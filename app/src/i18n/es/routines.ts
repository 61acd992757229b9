import type * as en from '../en/routines';
import type { Translation } from '../translation';

export const routines: Translation<typeof en.routines> = {};
