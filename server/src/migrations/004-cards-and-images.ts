export default `
  create table cards partition of records for values in ('card');
`;
