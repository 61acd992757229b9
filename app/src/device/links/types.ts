export interface Links {
  /** Opens `url` in the app that handles it. Rejects if a phone has none; a browser cannot detect that. */
  openUrl: (url: string) => Promise<void>;
  /** Opens the messaging app with `body` ready to send to `phoneNumber`. */
  composeTextMessage: (phoneNumber: string, body: string) => Promise<void>;
  /** Opens this app's page in the system settings. Null in a browser, which has no such link. */
  openSettings: (() => Promise<void>) | null;
}
