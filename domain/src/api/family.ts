import { defineEndpoints } from './endpoint';

export const familyErrors = {};

export const familyEndpoints = defineEndpoints({});
