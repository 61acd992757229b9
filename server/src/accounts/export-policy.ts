interface ExportRule {
  /** A row is exported if one of these columns holds the person's id. */
  matchColumns: string[];
  /** Secrets and other people's private details. */
  omitColumns?: string[];
  /** Further columns to omit from one row. `personIds` are the people being exported. */
  listPrivateColumns?: (row: Record<string, unknown>, personIds: unknown[]) => string[];
}

/** For each table, how it is exported, or the reason why it is not. */
export const EXPORT_POLICY: Record<string, ExportRule | string> = {
  accounts: { matchColumns: ['id'], omitColumns: ['passwordHash'] },
  alert_deliveries: { matchColumns: ['ownerId', 'caregiverId'] },
  alerts: { matchColumns: ['ownerId'] },
  care_links: {
    matchColumns: ['recipientId', 'caregiverId'],
    // A requester receives no data about the recipient until accepted, and a declined one never does.
    listPrivateColumns: ({ status, recipientId }, personIds) =>
      status === 'active' || personIds.includes(recipientId) ? [] : ['recipientId'],
  },
  chat_quotas: { matchColumns: ['ownerId'] },
  dose_watches: { matchColumns: ['caregiverId'] },
  entitlements: { matchColumns: ['personId'] },
  family_seats: { matchColumns: ['memberId'] },
  handovers: { matchColumns: ['ownerId'] },
  link_nicknames: { matchColumns: ['caregiverId'] },
  link_views: { matchColumns: ['recipientId', 'caregiverId'] },
  notes: { matchColumns: ['recipientId', 'authorId'] },
  people: { matchColumns: ['id'], omitColumns: ['version', 'checkpoint'] },
  permission_grants: { matchColumns: ['recipientId'] },
  sessions: { matchColumns: ['accountId'], omitColumns: ['id'] },

  chat_reservations: 'Exists only while a message is being answered.',
  deleted_accounts: 'Identifies nobody.',
  email_codes: 'Holds only secrets.',
  image_contents: 'The device exports its own copy.',
  images: 'The device exports its own copy.',
  inbox_messages: "A delivery queue about other people's activity.",
  invite_codes: 'Holds only secrets.',
  push_tokens: 'Holds only secrets.',
  rate_limits: 'Identifies nobody.',
  records: 'The device exports its own copy, which includes unsent edits.',
  sync_checkpoints: 'Holds only random ids.',
};
