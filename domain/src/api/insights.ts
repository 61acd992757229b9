import * as z from 'zod';
import { localDateSchema } from '../fields';
import { activityDaySchema } from '../insights/activity-days';
import { defineEndpoints } from './endpoint';
import { subjectInputSchema } from './records';

export const insightErrors = {};

export const insightEndpoints = defineEndpoints({
  readActivityDays: {
    path: '/api/insights/activity',
    summary: "Read a linked person's daily activity counts; null if they are not shared",
    input: subjectInputSchema.extend({
      lastDate: localDateSchema,
      dayCount: z.int().min(1).max(30),
    }),
    output: z.object({ days: z.array(activityDaySchema).nullable() }),
  },
});
