export default `
  create table entitlements (
    person_id text primary key,
    tier text not null,
    extra_seats integer not null,
    expires_at bigint
  );

  create table family_seats (
    owner_id text not null,
    member_id text not null,
    has_seat boolean not null,
    primary key (owner_id, member_id)
  );
  create index on family_seats (member_id);
`;
