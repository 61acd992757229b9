export default `
  create table chat_messages partition of records for values in ('chatMessage');

  create table chat_quotas (
    owner_id text primary key,
    date text not null,
    used_count integer not null
  );

  create table chat_reservations (
    owner_id text not null,
    message_id text not null,
    expires_at bigint not null,
    primary key (owner_id, message_id)
  );
`;
