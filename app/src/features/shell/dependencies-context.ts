import type { CreateBilling } from '../../data/billing/billing-service';
import type { SessionManager } from '../../data/session/session-manager';
import type { Device } from '../../device/device';
import { createRequiredContext } from '../../required-context';

export interface AppDependencies {
  device: Device;
  /** Null: plans cannot be bought in this build. */
  createBilling: CreateBilling | null;
  sessionManager: SessionManager;
}

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');
