export const family = { handlers: {}, jobs: [], tables: [] };
