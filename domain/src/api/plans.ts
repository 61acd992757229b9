import { defineEndpoints } from './endpoint';

export const planErrors = {};

export const planEndpoints = defineEndpoints({});
