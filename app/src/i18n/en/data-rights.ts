export const dataRights = {};
