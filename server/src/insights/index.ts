import { readActivityDays } from './read-activity-days';

export const insights = { handlers: { readActivityDays }, jobs: [], tables: [] };
