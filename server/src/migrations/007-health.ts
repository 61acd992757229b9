export default `
  create table medications partition of records for values in ('medication');
  create table medication_revisions partition of records for values in ('medicationRevision');
  create table dose_records partition of records for values in ('doseRecord');
  create table dose_snoozes partition of records for values in ('doseSnooze');
  create table dose_history_cutoffs partition of records for values in ('doseHistoryCutoff');
  create table medication_supplies partition of records for values in ('medicationSupply');
  create table appointments partition of records for values in ('appointment');
  create table daily_logs partition of records for values in ('dailyLog');
`;
