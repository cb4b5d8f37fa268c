import * as z from 'zod/mini';

import { coordinateShape } from './siteSchema';

export const TRAIL_SEARCH_RADIUS_M = 25_000;

/** The coordinate is the point of the trail that is nearest to the site. */
export const nearbyPlaceSchema = z.object({
  placeId: z.string(),
  name: z.string(),
  kind: z.enum(['hiking', 'biking']),
  ...coordinateShape,
  distanceM: z.number(),
});

export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;
