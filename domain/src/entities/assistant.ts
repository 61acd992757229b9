export const assistantEntities = {};
