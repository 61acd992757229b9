import type * as en from '../en/pictures';
import type { Translation } from '../translation';

export const pictures: Translation<typeof en.pictures> = {};

export const picturesErrors: Translation<typeof en.picturesErrors> = {};
