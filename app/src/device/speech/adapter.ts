import type { Speech } from './types';

export const speech: Speech = {};
