import { defineEndpoints } from './endpoint';

export const assistantErrors = {};

export const assistantEndpoints = defineEndpoints({});
