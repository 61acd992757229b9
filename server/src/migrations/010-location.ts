export default `
  create table location_events partition of records for values in ('locationEvent');
  create table location_points partition of records for values in ('locationPoint');
  create index on location_points (sort_key);
`;
