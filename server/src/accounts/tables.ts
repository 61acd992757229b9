import type { Table } from '../store/store';

export interface AccountRow {
  /** Also the person's id. A managed profile is a person with no account. */
  id: string;
  email: string;
  isEmailVerified: boolean;
  passwordHash: string;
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
