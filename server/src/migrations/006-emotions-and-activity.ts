export default `
  create table emotion_entries partition of records for values in ('emotionEntry');
  create table app_uses partition of records for values in ('appUse');
`;
