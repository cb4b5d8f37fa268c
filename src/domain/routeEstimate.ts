import * as z from 'zod/mini';

export const routeEstimateSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  /** How far short of the destination the mapped road ends; `null` when it reaches the destination. */
  roadGapM: z.nullable(z.number()),
});

export type RouteEstimate = z.infer<typeof routeEstimateSchema>;
