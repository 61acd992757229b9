export interface Monitoring {
  /** Sends the error's type, code and stack positions, and nothing else. Does nothing with no DSN. */
  reportError: (error: unknown) => void;
}
