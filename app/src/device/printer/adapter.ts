import type { Printer } from './types';

export const printer: Printer = {};
