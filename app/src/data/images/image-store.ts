import type { Device } from '../../device/device';
import type { SyncDependencies } from '../sync/sync-owner';

export function createImageStore(_dependencies: SyncDependencies & { device: Device }) {
  return { syncImages: (_ownerIds: string[]): Promise<void> => Promise.resolve() };
}
