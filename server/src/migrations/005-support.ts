export default `
  create table profiles partition of records for values in ('profile');
  create table crisis_contacts partition of records for values in ('crisisContact');
  create table emergency_settings partition of records for values in ('emergencySettings');
  create table calm_sessions partition of records for values in ('calmSession');
`;
