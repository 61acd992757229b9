import { randomUUID } from 'node:crypto';
import { createEmitter } from '@steady/app/data/observable';
import type { LocaleSettings } from '@steady/app/device/system/types';

export function createFakeSystem() {
  const resumes = createEmitter();
  /** A test changes these to simulate travel or another locale. */
  const settings: LocaleSettings = {
    languageTags: ['en-GB'],
    regionCode: 'GB',
    zone: 'Europe/Madrid',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  return {
    settings,
    resumeApp: resumes.emit,
    deviceName: 'Test phone',
    createId: (): string => randomUUID(),
    getLocaleSettings: () => ({ ...settings }),
    isInBackground: (): boolean => false,
    onResume: resumes.subscribe,
    setInterfaceLanguage: () => undefined,
  };
}
