export const alerts = { handlers: {}, jobs: [], tables: [] };
