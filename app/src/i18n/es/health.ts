import type * as en from '../en/health';
import type { Translation } from '../translation';

export const health: Translation<typeof en.health> = {};
