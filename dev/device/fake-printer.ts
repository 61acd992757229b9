import type { Printer } from '@steady/app/device/printer/types';

export function createFakePrinter() {
  return {} satisfies Printer;
}
