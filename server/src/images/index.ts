export const images = { handlers: {}, jobs: [], tables: [] };
