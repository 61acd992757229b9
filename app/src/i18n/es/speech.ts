import type * as en from '../en/speech';
import type { Translation } from '../translation';

export const speech: Translation<typeof en.speech> = {};
