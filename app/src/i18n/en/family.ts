export const family = {};

export const familyErrors = {};
