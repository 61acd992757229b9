import { createEmitter } from '@steady/app/data/observable';
import type {
  DeliveredNotification,
  NotificationRequest,
  Notifications,
  PermissionStatus,
  SettingsPage,
} from '@steady/app/device/notifications/types';
import type { Trigger } from '@steady/domain/reminders/trigger';
import { addDays, getWeekday } from '@steady/domain/time/local-date';
import { getLocalDate, resolveWallTime } from '@steady/domain/time/zone';
import type { FakeDeviceOptions } from './options';

const MAX_PENDING_COUNT = { ios: 64, android: 500 };

interface PendingRequest {
  request: NotificationRequest;
  trigger: Trigger;
  /** `Infinity` once a force-stop has removed the alarm. */
  nextAt: number;
}

type Delivery = NotificationRequest & DeliveredNotification;

function findNextFiring(trigger: Trigger, after: number, zone: string): number {
  if (trigger.type === 'date') return trigger.at;
  for (let date = getLocalDate(after, zone); ; date = addDays(date, 1)) {
    if (trigger.type === 'weekly' && getWeekday(date) !== trigger.weekday) continue;
    const firingAt = resolveWallTime(date, trigger.time, zone);
    if (firingAt > after) return firingAt;
  }
}

/** A phone's notification center. It fires by the injected clock, whether or not the app runs. */
export function createFakeNotifications({ clock, platform }: FakeDeviceOptions) {
  const pendingById = new Map<string, PendingRequest>();
  const deliveredById = new Map<string, Delivery>();
  const history: Delivery[] = [];
  const taps = createEmitter<DeliveredNotification>();
  /** A test reads and changes these. */
  const state = {
    permission: 'granted' as PermissionStatus,
    promptAnswer: 'granted' as PermissionStatus,
    zone: 'Europe/Madrid',
    /** Android without the exact-alarm permission delivers up to an hour late. */
    deliveryDelayMs: 0,
    hasChannels: false,
    openedSettings: [] as SettingsPage[],
    backgroundTask: null as (() => Promise<void>) | null,
  };

  function deliverRequest(request: NotificationRequest, deliveredAt: number): void {
    if (state.permission !== 'granted') return;
    deliveredById.set(request.id, { ...request, deliveredAt });
    history.push({ ...request, deliveredAt });
  }

  function fireDueTriggers(): void {
    for (const [id, pending] of pendingById) {
      while (pendingById.has(id) && pending.nextAt + state.deliveryDelayMs <= clock.now()) {
        deliverRequest(pending.request, pending.nextAt + state.deliveryDelayMs);
        if (pending.trigger.type === 'date') pendingById.delete(id);
        else pending.nextAt = findNextFiring(pending.trigger, pending.nextAt, state.zone);
      }
    }
  }

  /** Runs `operation` asynchronously, after everything that was due has fired. */
  function callSystem<Result>(operation: () => Result): Promise<Result> {
    fireDueTriggers();
    return Promise.resolve().then(operation);
  }

  function requireChannels(): void {
    if (platform === 'android' && !state.hasChannels) throw new Error('No channel exists');
  }

  const notifications: Notifications = {
    platform,
    deliverySettings: platform === 'android' ? ['exactAlarms', 'battery'] : [],
    configureChannels: () => callSystem(() => void (state.hasChannels = true)),
    getPermission: () => callSystem(() => state.permission),
    requestPermission: () =>
      callSystem(() => {
        requireChannels();
        if (state.permission === 'undetermined') state.permission = state.promptAnswer;
        return state.permission;
      }),
    openSettings: (page) => callSystem(() => void state.openedSettings.push(page)),
    show: (request) =>
      callSystem(() => {
        requireChannels();
        deliverRequest(request, clock.now());
      }),
    schedule: (request, trigger) =>
      callSystem(() => {
        requireChannels();
        const nextAt = findNextFiring(trigger, clock.now(), state.zone);
        if (nextAt <= clock.now()) throw new Error(`Trigger date ${nextAt} is in the past`);
        if (!pendingById.has(request.id) && pendingById.size >= MAX_PENDING_COUNT[platform]) {
          throw new Error(`${platform} allows ${MAX_PENDING_COUNT[platform]} pending requests`);
        }
        pendingById.set(request.id, { request, trigger, nextAt });
      }),
    cancel: (id) => callSystem(() => void pendingById.delete(id)),
    listScheduledIds: () => callSystem(() => [...pendingById.keys()]),
    listDelivered: () => callSystem(() => [...deliveredById.values()]),
    dismiss: (id) => callSystem(() => void deliveredById.delete(id)),
    onTap: taps.subscribe,
    registerBackgroundTask: (task) => void (state.backgroundTask = task),
  };

  return {
    ...notifications,
    state,
    /** Everything that has been shown, oldest first, dismissed or not. */
    listHistory(): Delivery[] {
      fireDueTriggers();
      return [...history].sort((first, second) => first.deliveredAt - second.deliveredAt);
    },
    /** When the next notification with this title fires. Infinity if none is scheduled. */
    getNextFiring(title: string): number {
      const matches = [...pendingById.values()].filter(({ request }) => request.title === title);
      return Math.min(...matches.map(({ nextAt }) => nextAt));
    },
    tapNotification(delivery: Delivery): void {
      deliveredById.delete(delivery.id);
      taps.emit(delivery);
    },
    /** Android removes the alarms and still lists their requests. */
    forceStop(): void {
      for (const pending of pendingById.values()) pending.nextAt = Infinity;
    },
  };
}
