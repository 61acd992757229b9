export const insights = { handlers: {}, jobs: [], tables: [] };
