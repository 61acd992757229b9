import type * as en from '../en/location';
import type { Translation } from '../translation';

export const location: Translation<typeof en.location> = {};

export const locationErrors: Translation<typeof en.locationErrors> = {};
