export interface Secrets {
  /** Null only if nothing is stored. Rejects if the storage cannot be read. */
  get: (name: string) => Promise<string | null>;
  set: (name: string, value: string) => Promise<void>;
}
