export default `
  create table routines partition of records for values in ('routine');
  create table routine_revisions partition of records for values in ('routineRevision');
  create table routine_steps partition of records for values in ('routineStep');
  create table routine_step_revisions partition of records for values in ('routineStepRevision');
  create table step_completions partition of records for values in ('stepCompletion');
`;
