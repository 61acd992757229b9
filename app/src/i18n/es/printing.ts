import type * as en from '../en/printing';
import type { Translation } from '../translation';

export const printing: Translation<typeof en.printing> = {};
