export interface LocaleSettings {
  /** The user's languages as BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** A setting, not a position: never choose an emergency number from it without asking. */
  regionCode: string | null;
  zone: string;
  uses24HourClock: boolean;
  /** 0 for Sunday. */
  firstWeekday: number;
}

export interface System {
  /** Shown in the account's list of devices. */
  deviceName: string;
  createId: () => string;
  getLocaleSettings: () => LocaleSettings;
  /** iOS can mount the views when it launches the app for a background task. */
  isInBackground: () => boolean;
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  onResume: (listener: () => void) => () => void;
  /** Tells screen readers which language the interface is in. */
  setInterfaceLanguage: (language: string) => void;
}
