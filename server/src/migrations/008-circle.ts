export default `
  create table invite_codes (
    code text primary key,
    recipient_id text not null,
    expires_at bigint not null,
    is_used boolean not null
  );
  create index on invite_codes (recipient_id);

  create table permission_grants (
    recipient_id text not null,
    caregiver_id text not null,
    permission text not null,
    granted_at bigint not null,
    primary key (recipient_id, caregiver_id, permission)
  );
  create index on permission_grants (caregiver_id);

  create table link_views (
    recipient_id text not null,
    caregiver_id text not null,
    topic text not null,
    viewed_at bigint not null,
    primary key (recipient_id, caregiver_id, topic)
  );
  create index on link_views (caregiver_id);
`;
