export default `
  create table emotion_entries partition of records for values in ('emotionEntry');
`;
