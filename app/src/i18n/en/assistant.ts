export const assistant = {};

export const assistantErrors = {};
