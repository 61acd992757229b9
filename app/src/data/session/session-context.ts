import { createRequiredContext } from '../../required-context';
import type { OpenSessionState, SessionManager } from './session-manager';
import type { Workspace } from './workspace';

export const [SessionContext, useSession] = createRequiredContext<
  OpenSessionState & { manager: SessionManager }
>('SessionContext');

export function useWorkspace(): Workspace {
  return useSession().workspace;
}
