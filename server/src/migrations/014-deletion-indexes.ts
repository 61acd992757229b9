export default `
  -- Deleting or exporting one person reads no one else's rows.
  create index on alert_deliveries (owner_id);
  create index on alert_deliveries (caregiver_id);
  create index on inbox_messages (actor_id);
  create index on inbox_messages (owner_id);
  create index on notes (recipient_id);
  create index on notes (caregiver_id);
  create index on notes (author_id);
  create index on dose_watches (recipient_id);
  create index on dose_watches (caregiver_id);

  -- A purge reads only the rows that have expired.
  create index on alerts (received_at);
  create index on inbox_messages (created_at);
  create index on notes (at);
  create index on invite_codes (expires_at);
  create index on sessions (last_seen_at);
`;
