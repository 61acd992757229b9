export default `
  create table link_nicknames (
    caregiver_id text not null,
    recipient_id text not null,
    nickname text not null,
    primary key (caregiver_id, recipient_id)
  );
  create index on link_nicknames (recipient_id);
`;
