import * as z from 'zod';
import { defineEndpoints, emptySchema } from './endpoint';

export const locationErrors = {};

export const locationEndpoints = defineEndpoints({
  getMapSettings: {
    path: '/api/location/map-settings',
    summary: "Read the operator's map tile template and attribution; each is null if unset",
    input: emptySchema,
    output: z.object({ tileUrl: z.string().nullable(), attribution: z.string().nullable() }),
  },
});
