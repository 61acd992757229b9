import type { Permission } from '@steady/domain/access/permissions';
import type { Table } from '../store/store';

export interface CareLinkRow {
  id: string;
  caregiverId: string;
  recipientId: string;
  status: 'pending' | 'active' | 'revoked';
  permissions: Permission[];
  /** A guardian of a managed profile has the owner's full access. */
  isGuardian: boolean;
  /** Points recorded before this instant stay hidden. */
  locationGrantedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export const careLinksTable: Table<CareLinkRow> = {
  name: 'care_links',
  primaryKey: ['id'],
  personColumns: ['caregiverId', 'recipientId'],
};
