import type * as en from '../en/calls';
import type { Translation } from '../translation';

export const calls: Translation<typeof en.calls> = {};
