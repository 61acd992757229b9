import type { Table } from '../store/store';

export interface HandoverRow {
  ownerId: string;
  /** Who started it. It ends when they stop being a guardian. */
  guardianId: string;
  email: string;
  expiresAt: number;
}

export const handoversTable: Table<HandoverRow> = {
  name: 'handovers',
  primaryKey: ['ownerId'],
  personColumns: ['ownerId', 'guardianId'],
};
