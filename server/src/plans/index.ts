export const plans = { handlers: {}, jobs: [], tables: [] };
