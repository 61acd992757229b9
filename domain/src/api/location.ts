import { defineEndpoints } from './endpoint';

export const locationErrors = {};

export const locationEndpoints = defineEndpoints({});
