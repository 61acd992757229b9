export const locationEntities = {};
