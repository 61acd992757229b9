import type * as en from '../en/board-files';
import type { Translation } from '../translation';

export const boardFiles: Translation<typeof en.boardFiles> = {};
