import { TEST_START_TIME } from '@steady/dev/testing/test-clock';
import { listReadAttempts } from './actions/edit-actions';
import { checkAlerts } from './checks/check-alerts';
import { checkConvergence } from './checks/check-convergence';
import { checkEdits } from './checks/check-edits';
import { checkStoredAccess } from './checks/check-stored-access';
import { releaseDatabaseFile } from './database-pool';
import type { Scenario } from './scenarios';
import { createWorld, finishStep, syncAllDevices, type Action, type World } from './world';

async function runActions(world: World, scenario: Scenario): Promise<void> {
  const { random, clock, trace } = world;
  const enabledActions = scenario.optionalActions.filter(() => random.drawBoolean(0.5));
  const actions = [...scenario.requiredActions, ...enabledActions].flatMap(([action, weight]) =>
    Array<Action>(weight).fill(action),
  );
  for (let stepIndex = 0; stepIndex < scenario.stepCount; stepIndex += 1) {
    const runAction = random.drawItem(actions);
    const description = await runAction(world);
    if (description) trace.push(`${clock.now() - TEST_START_TIME} ms: ${description}`);
    await finishStep(world);
  }
}

/** Clocks stay wrong, and delayed requests still arrive. */
async function recoverFromFaults(world: World): Promise<void> {
  world.trace.push('faults end');
  for (const { state, hardware } of world.devices) {
    state.isOffline = false;
    state.statementsUntilKill = Infinity;
    hardware.databases.faults.isDiskFull = false;
  }
  // The first round pushes everything, and the second pulls it.
  await syncAllDevices(world);
  await syncAllDevices(world);
}

/** By now every revocation must be in force, whether or not the server was seen to receive it. */
async function attemptRevokedReads(world: World): Promise<void> {
  const { model, devices, network } = world;
  for (const revocation of model.revocations) revocation.isDelivered = true;
  for (const { caregiverId, recipientId } of new Set(model.revocations.map(({ link }) => link))) {
    const device = devices.find(({ accountId }) => accountId === caregiverId);
    for (const sendRequest of device ? listReadAttempts(device, recipientId) : []) sendRequest();
  }
  for (const packet of [...network.packets]) await network.completeCall(packet);
}

/** The same `seed` and `scenario` always give the same result. */
export async function runSimulation(seed: number, scenario: Scenario) {
  const world = await createWorld(seed, scenario);
  const { trace, violations, devices } = world;
  try {
    await syncAllDevices(world);
    await runActions(world, scenario);
    await recoverFromFaults(world);
    await attemptRevokedReads(world);
    for (const check of [checkConvergence, checkEdits, checkStoredAccess, checkAlerts]) {
      violations.push(...(await check(world)));
    }
  } catch (error) {
    violations.push(`Crash: ${(error as Error).stack}`);
  }
  for (const { app, hardware } of devices) {
    app.kill();
    releaseDatabaseFile(hardware.databases);
  }
  return { trace, violations };
}
