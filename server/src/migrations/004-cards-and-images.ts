export default `
  create table cards partition of records for values in ('card');
  create table card_groups partition of records for values in ('cardGroup');
  create table deleted_starter_cards partition of records for values in ('deletedStarterCard');
  create table card_settings partition of records for values in ('cardSettings');

  create table images (
    owner_id text not null,
    id text not null,
    byte_count integer not null,
    is_referenced boolean not null,
    checked_at bigint not null,
    primary key (owner_id, id)
  );
  create index on images (checked_at);

  create table image_contents (
    owner_id text not null,
    id text not null,
    mime_type text not null,
    bytes bytea not null,
    primary key (owner_id, id)
  );
`;
