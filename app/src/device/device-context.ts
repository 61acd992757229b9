import { createRequiredContext } from '../required-context';
import type { Device } from './device';

export const [DeviceContext, useDevice] = createRequiredContext<Device>('DeviceContext');
