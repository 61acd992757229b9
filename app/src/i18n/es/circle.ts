import type * as en from '../en/circle';
import type { Translation } from '../translation';

export const circle: Translation<typeof en.circle> = {};

export const circleErrors: Translation<typeof en.circleErrors> = {};
