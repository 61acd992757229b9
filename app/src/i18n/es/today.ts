import type * as en from '../en/today';
import type { Translation } from '../translation';

export const today: Translation<typeof en.today> = {};
