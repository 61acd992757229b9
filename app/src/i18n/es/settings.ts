import type * as en from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = {};
