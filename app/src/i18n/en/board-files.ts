export const boardFiles = {};
