import type { Table } from '../store/store';

export interface AccountRow {
  /** Also the person's id. A managed profile is a person with no account. */
  id: string;
  email: string;
  isEmailVerified: boolean;
  passwordHash: string;
  /** Rises with every change of password, whatever the clock says. */
  passwordSetAt: number;
  createdAt: number;
}

export const accountsTable: Table<AccountRow> = {
  name: 'accounts',
  primaryKey: ['id'],
  personColumns: ['id'],
};

interface SessionRow {
  id: string;
  accountId: string;
  deviceName: string;
  createdAt: number;
  lastSeenAt: number;
}

export const sessionsTable: Table<SessionRow> = {
  name: 'sessions',
  primaryKey: ['id'],
  personColumns: ['accountId'],
};

interface RateLimitRow {
  /** A hash, so the row identifies nobody. */
  key: string;
  attemptCount: number;
  expiresAt: number;
}

export const rateLimitsTable: Table<RateLimitRow> = {
  name: 'rate_limits',
  primaryKey: ['key'],
  personColumns: [],
};

export interface EmailCodeRow {
  personId: string;
  /** A person has one live code for each purpose. */
  purpose: string;
  codeHash: string;
  failureCount: number;
  expiresAt: number;
}

export const emailCodesTable: Table<EmailCodeRow> = {
  name: 'email_codes',
  primaryKey: ['personId', 'purpose'],
  personColumns: ['personId'],
};

/**
 * Lets other devices detect a deletion. A missing account is no proof of one: it may only be
 * newer than a restored backup, and its devices then hold the only copy.
 */
export const deletedAccountsTable: Table<{ accountIdHash: string }> = {
  name: 'deleted_accounts',
  primaryKey: ['accountIdHash'],
  personColumns: [],
};
