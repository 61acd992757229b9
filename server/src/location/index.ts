export const location = { handlers: {}, jobs: [], tables: [] };
