import * as z from 'zod/mini';

import { dateTimeSchema } from './weather';

export const forecastPeriodSchema = z.object({
  /** Both times carry the UTC offset of the forecast's location. */
  startTime: dateTimeSchema,
  endTime: dateTimeSchema,
  isDaytime: z.boolean(),
  /** The high of a daytime period or the low of a night. */
  tempC: z.nullable(z.number()),
  wind: z.nullable(z.object({ minKt: z.number(), maxKt: z.number(), direction: z.nullable(z.string()) })),
  precipitationPct: z.nullable(z.number()),
  shortForecast: z.string(),
  /** Prose whose figures are in US units. */
  detailedForecast: z.nullable(z.string()),
});

export type ForecastPeriod = z.infer<typeof forecastPeriodSchema>;
