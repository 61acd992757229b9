export default `
  create table dose_conflicts partition of records for values in ('doseConflict');

  create table handovers (
    owner_id text primary key,
    guardian_id text not null,
    email text not null,
    expires_at bigint not null
  );
  create index on handovers (guardian_id);
  create index on handovers (email);
`;
