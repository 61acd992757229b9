import { defineEndpoints } from './endpoint';

export const circleErrors = {};

export const circleEndpoints = defineEndpoints({});
