export default `
  create table people (
    id text primary key,
    created_at bigint not null,
    version bigint not null,
    checkpoint text not null,
    last_sync_at bigint not null
  );

  create table sync_checkpoints (
    owner_id text not null,
    checkpoint text not null,
    created_at bigint not null,
    primary key (owner_id, checkpoint)
  );
  create index on sync_checkpoints (created_at);

  create table care_links (
    id text primary key,
    caregiver_id text not null,
    recipient_id text not null,
    status text not null,
    permissions jsonb not null,
    is_guardian boolean not null,
    location_granted_at bigint,
    created_at bigint not null,
    updated_at bigint not null
  );
  create index on care_links (caregiver_id);
  create index on care_links (recipient_id);
  create unique index on care_links (recipient_id, caregiver_id) where status <> 'revoked';

  -- Each entity has its own table, as a partition, so one query pulls them all in one snapshot.
  create table records (
    owner_id text not null,
    entity text not null,
    id text not null,
    version bigint not null,
    sort_key text collate "C" not null,
    updated_at bigint not null,
    updated_by text not null,
    device_id text not null,
    data json,
    primary key (owner_id, entity, id)
  ) partition by list (entity);
  create index on records (owner_id, version);
  create index on records (owner_id, sort_key);

  create table preferences partition of records for values in ('preferences');
  create table zone_changes partition of records for values in ('zoneChange');
`;
