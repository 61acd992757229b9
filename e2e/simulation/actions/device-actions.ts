import { TEST_START_TIME } from '@steady/dev/testing/test-clock';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@steady/domain/time/clock';
import { listSyncTasks, type Action } from '../world';

const ERROR_SIZES_MS = [5 * SECOND_MS, 45 * SECOND_MS, HOUR_MS, 365 * DAY_MS];
/** The last is a clock that a flat battery has reset to 1970. */
const CLOCK_ERRORS_MS = [0, ...ERROR_SIZES_MS.flatMap((size) => [size, -size]), -TEST_START_TIME];
const ZONES = ['Europe/Madrid', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'];
const MAX_STATEMENTS_UNTIL_KILL = 14;

export const triggerSync: Action = ({ devices, model, random }) => {
  const device = random.drawItem(devices);
  const task = random.drawItem(listSyncTasks(model, device));
  device.app.triggers[task]();
  return `${device.name} syncs ${task}`;
};

export const changeConnection: Action = ({ devices, random }) => {
  const { name, state, app } = random.drawItem(devices);
  state.isOffline = !state.isOffline;
  if (!state.isOffline) app.triggers.records();
  return `${name} goes ${state.isOffline ? 'offline' : 'online'}`;
};

export const changeClock: Action = ({ devices, random, clock }) => {
  const { name, state } = random.drawItem(devices);
  state.clockErrorMs = random.drawItem(CLOCK_ERRORS_MS);
  state.clockChangedAt = clock.now();
  return `${name} sets its clock ${state.clockErrorMs} ms off`;
};

/** Only the first device travels. The owner's other devices stay at home. */
export const changeZone: Action = ({ devices: [traveler], random }) => {
  if (!traveler) return null;
  const zone = random.drawItem(ZONES);
  traveler.hardware.system.settings.zone = zone;
  traveler.app.triggers.zone();
  return `${traveler.name} travels to ${zone}`;
};

export const killApp: Action = ({ devices, random }) => {
  const { name, app } = random.drawItem(devices);
  app.kill();
  return `${name} is killed`;
};

export const scheduleKill: Action = ({ devices, random }) => {
  const { name, state } = random.drawItem(devices);
  state.statementsUntilKill = random.drawInteger(0, MAX_STATEMENTS_UNTIL_KILL);
  state.mayHaveLostWrites = true;
  return `${name} will be killed after ${state.statementsUntilKill} SQL statements`;
};

export const changeDiskSpace: Action = ({ devices, random }) => {
  const { name, state, hardware } = random.drawItem(devices);
  const { faults } = hardware.databases;
  faults.isDiskFull = !faults.isDiskFull;
  state.mayHaveLostWrites = true;
  return `${name} has ${faults.isDiskFull ? 'a full disk' : 'free space'}`;
};
