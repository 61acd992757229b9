import type { SessionManager } from '../../data/session/session-manager';
import type { Device } from '../../device/device';

export function registerLocationTask(_device: Device, _sessionManager: SessionManager): void {}
