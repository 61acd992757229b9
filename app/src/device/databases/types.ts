/** Booleans are bound as 0 and 1. */
export type SqlValue = string | number | Uint8Array | null;

export type SqlStatement = [sql: string, parameters: SqlValue[]];

export interface SqlConnection {
  /** Runs one statement. `Row` is the caller's claim about the selected columns. */
  execute: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  /** Runs `statements` as one transaction, in one call to the SQLite thread. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
  close: () => Promise<void>;
}

export interface Databases {
  /** Resolves when this instance of the app may open them; calls `onBlocked` if it has to wait. */
  acquireLock: (onBlocked: () => void) => Promise<void>;
  /** `wasKeyLost`: an earlier file of this name cannot be decrypted, so this is a new one beside it. */
  open: (name: string) => Promise<SqlConnection & { wasKeyLost?: boolean }>;
}
