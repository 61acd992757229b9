import type * as en from '../en/emotions';
import type { Translation } from '../translation';

export const emotions: Translation<typeof en.emotions> = {};
