import * as z from 'zod/mini';

import { COMPASS_POINTS } from './geo';
import { ACCESS_MODES, LAND_TYPES, LANDSCAPES, LTE_CARRIERS, PUBLISHERS, type Site } from './site';

const textSchema = z.string().check(z.minLength(1));
const postalCodeSchema = z.string().check(z.length(2));
const flagSchema = z.nullable(z.boolean());
const countSchema = z.nullable(z.int().check(z.positive()));
const monthlyValuesSchema = z.array(z.number()).check(z.length(12));

export const coordinateShape = {
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
};

const supplyPointSchema = z.nullable(z.object({ name: z.nullable(textSchema), ...coordinateShape }));

export const siteSchema: z.ZodMiniType<Site> = z.object({
  id: textSchema,
  name: textSchema,
  ...coordinateShape,
  state: postalCodeSchema,
  country: postalCodeSchema,
  elevationFt: z.nullable(z.number()),
  landType: z.enum(LAND_TYPES),
  accessMode: z.nullable(z.enum(ACCESS_MODES)),
  water: flagSchema,
  toilets: flagSchema,
  bigRig: flagSchema,
  tent: flagSchema,
  pets: flagSchema,
  fire: flagSchema,
  cellSignal: flagSchema,
  stayLimitDays: countSchema,
  description: textSchema,
  dataVersion: textSchema,
  maxVehicleLengthFt: countSchema,
  campsiteCount: countSchema,
  season: z.nullable(textSchema),
  permitRequired: flagSchema,
  nearestTown: z.nullable(
    z.object({
      name: textSchema,
      state: z.optional(postalCodeSchema),
      distanceMi: z.number(),
      bearing: z.enum(COMPASS_POINTS),
    }),
  ),
  lteCarriers: z.nullable(z.array(z.enum(LTE_CARRIERS))),
  landscape: z.enum(LANDSCAPES),
  timeZone: textSchema,
  climate: z.nullable(z.object({ highsF: monthlyValuesSchema, lowsF: monthlyValuesSchema })),
  dumpStation: supplyPointSchema,
  waterFill: supplyPointSchema,
  feeEvidence: z.enum(['agency', 'community']),
  sources: z
    .array(z.object({ publisher: z.enum(PUBLISHERS), url: z.nullable(textSchema), capturedOn: textSchema }))
    .check(z.minLength(1)),
});
