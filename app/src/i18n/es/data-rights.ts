import type * as en from '../en/data-rights';
import type { Translation } from '../translation';

export const dataRights: Translation<typeof en.dataRights> = {};
