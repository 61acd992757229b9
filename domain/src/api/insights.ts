import { defineEndpoints } from './endpoint';

export const insightErrors = {};

export const insightEndpoints = defineEndpoints({});
