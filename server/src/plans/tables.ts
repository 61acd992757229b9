import type { Plan } from '@steady/domain/plans/entitlement';
import type { Table } from '../store/store';

export const entitlementsTable: Table<Plan & { personId: string }> = {
  name: 'entitlements',
  primaryKey: ['personId'],
  personColumns: ['personId'],
};

/** The owner always has a seat, and has no row. */
interface FamilySeatRow {
  ownerId: string;
  memberId: string;
  /** False once the owner has freed the seat. */
  hasSeat: boolean;
}

export const familySeatsTable: Table<FamilySeatRow> = {
  name: 'family_seats',
  primaryKey: ['ownerId', 'memberId'],
  personColumns: ['ownerId', 'memberId'],
};
