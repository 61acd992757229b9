export const location = {};

export const locationErrors = {};
