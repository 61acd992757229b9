import { createSessionManager } from '@steady/app/data/session/session-manager';
import { createLocalSubject } from '@steady/app/data/subject/subject';
import { createFakeDevice, type FakeDevice } from '../device/fake-device';
import { createTestApiClient, type TestAccount } from './test-account';
import type { TestServer } from './test-server';

/** Starts the app's real data layer on `device`, as after a launch. Call `sync.syncNow()` to sync. */
export async function launchTestClient(device: FakeDevice) {
  const manager = createSessionManager(device);
  const { workspace, hasStorage } = await manager.openWorkspace();
  const { reader, writeEdits } = createLocalSubject(workspace, workspace.personId);
  return { ...workspace, workspace, hasStorage, device, manager, reader, writeEdits };
}

export async function signInTestClient(
  { url, clock }: Pick<TestServer, 'url' | 'clock'>,
  account: TestAccount,
  device = createFakeDevice({ apiUrl: url, clock, platform: 'ios' }),
) {
  const grant = await createTestApiClient(url)('signIn', account.credentials);
  await createSessionManager(device).startSession(grant);
  return launchTestClient(device);
}
