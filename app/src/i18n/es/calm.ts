import type * as en from '../en/calm';
import type { Translation } from '../translation';

export const calm: Translation<typeof en.calm> = {};
