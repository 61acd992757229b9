export const emotions = {};
