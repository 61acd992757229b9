export default `
  create table accounts (
    id text primary key,
    email text not null unique,
    is_email_verified boolean not null,
    password_hash text not null,
    password_set_at bigint not null,
    created_at bigint not null
  );

  create table sessions (
    id text primary key,
    account_id text not null,
    device_name text not null,
    created_at bigint not null,
    last_seen_at bigint not null
  );
  create index on sessions (account_id);

  create table email_codes (
    person_id text not null,
    purpose text not null,
    code_hash text not null,
    failure_count integer not null,
    expires_at bigint not null,
    primary key (person_id, purpose)
  );

  create table deleted_accounts (account_id_hash text primary key);

  create table rate_limits (
    key text primary key,
    attempt_count integer not null,
    expires_at bigint not null
  );
`;
