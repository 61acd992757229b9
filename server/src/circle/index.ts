export const circle = { handlers: {}, jobs: [], tables: [] };
