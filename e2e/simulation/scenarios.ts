import { cancelAlert, openInbox, pressAlert } from './actions/alert-actions';
import {
  changeClock,
  changeConnection,
  changeDiskSpace,
  changeZone,
  killApp,
  scheduleKill,
  triggerSync,
} from './actions/device-actions';
import { attemptRead, editRecord, recordDoseAsCaregiver } from './actions/edit-actions';
import { endLink, removeGuardian, togglePermission } from './actions/link-actions';
import {
  advanceTime,
  completeCall,
  delayPacket,
  deliverPacket,
  deliverSignalPage,
  dropPacket,
  repeatRequests,
} from './actions/network-actions';
import { restoreServer, takeBackup } from './actions/server-actions';
import type { Action, Population } from './world';

type WeightedAction = [action: Action, weight: number];

export interface Scenario extends Population {
  name: string;
  stepCount: number;
  requiredActions: WeightedAction[];
  /** Each seed enables about half of these, so that no fault always masks another. */
  optionalActions: WeightedAction[];
}

const SYNC_ACTIONS: WeightedAction[] = [
  [editRecord, 16],
  [triggerSync, 8],
  [completeCall, 30],
  [deliverPacket, 10],
  [deliverSignalPage, 8],
  [advanceTime, 6],
];

const FAULT_ACTIONS: WeightedAction[] = [
  [dropPacket, 5],
  [delayPacket, 5],
  [repeatRequests, 3],
  [changeConnection, 3],
  [changeClock, 5],
  [changeZone, 3],
  [killApp, 2],
  [scheduleKill, 3],
  [changeDiskSpace, 2],
  [takeBackup, 2],
  [restoreServer, 1],
];

function buildLink(recipientId: string, caregiverId: string, role: 'guardian' | 'caregiver') {
  return {
    id: `${recipientId}.${caregiverId}`,
    recipientId,
    caregiverId,
    isGuardian: role === 'guardian',
  };
}

export const THREE_DEVICES: Scenario = {
  name: 'three-devices',
  deviceNamesByAccount: { sam: ['sam-phone', 'sam-tablet', 'sam-laptop'] },
  profileIds: [],
  links: [],
  stepCount: 66,
  requiredActions: SYNC_ACTIONS,
  optionalActions: FAULT_ACTIONS,
};

export const CIRCLE: Scenario = {
  name: 'circle',
  deviceNamesByAccount: {
    sam: ['sam-phone', 'sam-tablet'],
    ana: ['ana-phone', 'ana-tablet'],
    ben: ['ben-phone'],
    kim: ['kim-phone'],
  },
  profileIds: ['child'],
  links: [
    buildLink('sam', 'ana', 'caregiver'),
    buildLink('sam', 'kim', 'caregiver'),
    buildLink('child', 'ana', 'guardian'),
    buildLink('child', 'ben', 'guardian'),
    buildLink('child', 'kim', 'caregiver'),
  ],
  stepCount: 120,
  requiredActions: [...SYNC_ACTIONS, [completeCall, 15], [attemptRead, 5], [openInbox, 7]],
  optionalActions: [
    ...FAULT_ACTIONS,
    [recordDoseAsCaregiver, 10],
    [togglePermission, 14],
    [endLink, 1],
    [removeGuardian, 1],
    [pressAlert, 5],
    [cancelAlert, 1],
  ],
};

/** An even seed is one account on three devices, and an odd seed is a whole circle. */
export function selectScenario(seed: number): Scenario {
  return seed % 2 === 0 ? THREE_DEVICES : CIRCLE;
}
