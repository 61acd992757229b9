export default `
  create table routines partition of records for values in ('routine');
  create table routine_revisions partition of records for values in ('routineRevision');
  create table routine_steps partition of records for values in ('routineStep');
  create table routine_step_revisions partition of records for values in ('routineStepRevision');
  create table step_completions partition of records for values in ('stepCompletion');
  create table one_off_tasks partition of records for values in ('oneOffTask');
  create table routine_adjustments partition of records for values in ('routineAdjustment');
  create table low_energy_days partition of records for values in ('lowEnergyDay');
  create table routine_history_starts partition of records for values in ('routineHistoryStart');
  create table routine_change_reviews partition of records for values in ('routineChangeReview');
`;
