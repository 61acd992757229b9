export const assistant = { handlers: {}, jobs: [], tables: [] };
