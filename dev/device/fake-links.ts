import type { Links } from '@steady/app/device/links/types';

export function createFakeLinks() {
  return {} satisfies Links;
}
