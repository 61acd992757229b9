import type { Permission } from '@steady/domain/access/permissions';
import type { Alert, AlertDelivery } from '@steady/domain/alerts/alert';
import type { Table } from '../store/store';
import type { MessageKind } from './inbox/message-kinds';

export interface AlertRow extends Alert {
  receivedAt: number;
  resolvedAt: number | null;
}

export const alertsTable: Table<AlertRow> = {
  name: 'alerts',
  primaryKey: ['id'],
  personColumns: ['ownerId'],
};

interface DeliveryRow extends Omit<AlertDelivery, 'name' | 'isReachable'> {
  alertId: string;
  linkId: string;
  ownerId: string;
}

export const deliveriesTable: Table<DeliveryRow> = {
  name: 'alert_deliveries',
  primaryKey: ['alertId', 'linkId'],
  personColumns: ['ownerId', 'caregiverId'],
};

/** Holds no text: a message is worded when it is read or sent. */
export interface MessageRow {
  id: string;
  kind: MessageKind;
  receiverId: string;
  /** The person whom the text names. */
  actorId: string;
  /** The recipient of the link. */
  ownerId: string;
  /** It is delivered only while this link is active and has `permission`. */
  linkId: string;
  permission: Permission | null;
  path: string;
  /** The time that the text names. */
  at: number;
  createdAt: number;
  pushedAt: number | null;
  emailedAt: number | null;
  acknowledgedAt: number | null;
}

export const messagesTable: Table<MessageRow> = {
  name: 'inbox_messages',
  primaryKey: ['id'],
  personColumns: ['receiverId', 'actorId', 'ownerId'],
};

export interface PushTokenRow {
  id: string;
  accountId: string;
  sessionId: string;
  token: string;
}

export const pushTokensTable: Table<PushTokenRow> = {
  name: 'push_tokens',
  primaryKey: ['id'],
  personColumns: ['accountId'],
};

interface LinkColumns {
  linkId: string;
  recipientId: string;
  caregiverId: string;
}

interface NoteRow extends LinkColumns {
  id: string;
  authorId: string;
  text: string;
  at: number;
}

export const notesTable: Table<NoteRow> = {
  name: 'notes',
  primaryKey: ['linkId', 'id'],
  personColumns: ['recipientId', 'caregiverId', 'authorId'],
};

export interface DoseWatchRow extends LinkColumns {
  /** The doses that were missed by this instant have been reported. */
  checkedUntil: number;
}

export const doseWatchesTable: Table<DoseWatchRow> = {
  name: 'dose_watches',
  primaryKey: ['linkId'],
  personColumns: ['recipientId', 'caregiverId'],
};
