import * as z from 'zod/mini';

import { HOUR_MS } from './lifetime';

/** Ordered from the clearest sky to the densest cover. */
export const CLOUD_COVERS = ['Clear', 'Few', 'Scattered', 'Broken', 'Overcast', 'Obscured'] as const;
export type CloudCover = (typeof CLOUD_COVERS)[number];

export const dateTimeSchema = z.iso.datetime({ offset: true });

/** A `null` reading means not reported, which is different from zero. */
export const weatherSnapshotSchema = z.object({
  tempC: z.nullable(z.number()),
  windKt: z.nullable(z.number()),
  humidityPct: z.nullable(z.number()),
  clouds: z.nullable(z.enum(CLOUD_COVERS)),
  stationName: z.string(),
  stationDistanceM: z.number(),
  stationElevationM: z.nullable(z.number()),
  observedAt: dateTimeSchema,
});

export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;

const STALE_AGE_MS = 3 * HOUR_MS;

export function isObservationStale({ observedAt }: WeatherSnapshot, nowMs: number): boolean {
  return nowMs - Date.parse(observedAt) > STALE_AGE_MS;
}
