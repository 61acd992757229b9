import { defineEndpoints } from './endpoint';

export const imageErrors = {};

export const imageEndpoints = defineEndpoints({});
