export default `
  create table alerts (
    id text primary key,
    owner_id text not null,
    need text,
    pressed_at bigint not null,
    received_at bigint not null,
    resolved_at bigint
  );
  create index on alerts (owner_id, received_at);

  create table alert_deliveries (
    alert_id text not null,
    link_id text not null,
    owner_id text not null,
    caregiver_id text not null,
    seen_at bigint,
    response text,
    responded_at bigint,
    primary key (alert_id, link_id)
  );
  create index on alert_deliveries (link_id);

  create table inbox_messages (
    id text primary key,
    kind text not null,
    receiver_id text not null,
    actor_id text not null,
    owner_id text not null,
    link_id text not null,
    permission text,
    path text not null,
    at bigint not null,
    created_at bigint not null,
    pushed_at bigint,
    emailed_at bigint,
    acknowledged_at bigint
  );
  create index on inbox_messages (receiver_id, created_at);

  create table push_tokens (
    id text primary key,
    account_id text not null,
    session_id text not null unique,
    token text not null unique
  );
  create index on push_tokens (account_id);

  create table notes (
    link_id text not null,
    id text not null,
    recipient_id text not null,
    caregiver_id text not null,
    author_id text not null,
    text text not null,
    at bigint not null,
    primary key (link_id, id)
  );

  create table dose_watches (
    link_id text primary key,
    recipient_id text not null,
    caregiver_id text not null,
    checked_until bigint not null
  );
`;
