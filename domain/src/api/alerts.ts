import { defineEndpoints } from './endpoint';

export const alertErrors = {};

export const alertEndpoints = defineEndpoints({});
