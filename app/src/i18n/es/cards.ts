import type * as en from '../en/cards';
import type { Translation } from '../translation';

export const cards: Translation<typeof en.cards> = {};
