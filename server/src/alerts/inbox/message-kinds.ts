import type { Preferences } from '@steady/domain/entities/person';
import { HOUR_MS, MINUTE_MS } from '@steady/domain/time/clock';

interface MessageRules {
  /** The receiver's switch for its notification. */
  preference: keyof Pick<Preferences, 'alertsOn' | 'pushOn'>;
  /** It sounds, and breaks through Focus on iOS. */
  isUrgent: boolean;
  /** `ifUnseen` waits for the app to acknowledge it, and is limited to one email a day. */
  email: 'immediately' | 'ifUnseen' | 'never';
  /** Another message of this kind from the same link is dropped within this interval. */
  minIntervalMs: number;
}

const ALERT = {
  preference: 'alertsOn',
  isUrgent: true,
  email: 'immediately',
  minIntervalMs: 0,
} as const;
const UPDATE = {
  preference: 'pushOn',
  isUrgent: false,
  email: 'ifUnseen',
  minIntervalMs: 0,
} as const;

export const MESSAGE_RULES = {
  alert: ALERT,
  alertNeed: { ...ALERT, email: 'never', minIntervalMs: MINUTE_MS },
  alertResolved: { ...ALERT, isUrgent: false },
  // Silent, because its receiver is the person in crisis.
  alertAnswer: { ...ALERT, isUrgent: false, email: 'never' },
  doseUnmarked: { ...UPDATE, isUrgent: true, email: 'immediately' },
  doseConflict: { ...UPDATE, isUrgent: true },
  doseRecorded: { ...UPDATE, minIntervalMs: MINUTE_MS },
  note: { ...UPDATE, minIntervalMs: MINUTE_MS },
  routineChange: { ...UPDATE, minIntervalMs: 5 * MINUTE_MS },
  sharedUpdate: { ...UPDATE, minIntervalMs: 6 * HOUR_MS },
} satisfies Record<string, MessageRules>;

export type MessageKind = keyof typeof MESSAGE_RULES;
