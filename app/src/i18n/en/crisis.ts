export const crisis = {};
