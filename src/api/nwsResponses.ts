import * as z from 'zod/mini';

import type { ForecastPeriod } from '../domain/forecast';
import { convertFahrenheitToCelsius, convertMiles, KMH_PER_KNOT } from '../domain/units';
import { CLOUD_COVERS, dateTimeSchema, type CloudCover } from '../domain/weather';
import { ALERT_SEVERITIES, type WeatherAlert } from '../domain/weatherAlert';

const KNOTS_PER_M_S = 1.94384;
const DISCARDED_QUALITY_FLAGS = ['X', 'Q'];

const CLOUD_COVERS_BY_AMOUNT: Readonly<Record<string, CloudCover>> = {
  SKC: 'Clear',
  CLR: 'Clear',
  FEW: 'Few',
  SCT: 'Scattered',
  BKN: 'Broken',
  OVC: 'Overcast',
  VV: 'Obscured',
};

/** Converters to the stored unit, by unit code. */
type UnitConverters = Readonly<Record<string, (value: number) => number>>;

const TO_CELSIUS: UnitConverters = { degC: (value) => value, degF: convertFahrenheitToCelsius };
const TO_METERS: UnitConverters = { m: (value) => value };
const TO_PERCENT: UnitConverters = { percent: Math.round };
const TO_KNOTS: UnitConverters = {
  kt: (value) => value,
  'km_h-1': (value) => value / KMH_PER_KNOT,
  'm_s-1': (value) => value * KNOTS_PER_M_S,
};

const optionalTextSchema = z.nullish(z.string());

const measurementSchema = z.nullish(
  z.object({
    value: z.nullish(z.number()),
    unitCode: optionalTextSchema,
    qualityControl: optionalTextSchema,
  }),
);

/** Turns `wmoUnit:degC` into `degC` and `qc:V` into `V`. */
const removeNamespace = (code: string | null | undefined) => code?.split(':').pop() ?? '';

function readMeasurement(
  measurement: z.infer<typeof measurementSchema>,
  converters: UnitConverters,
): number | null {
  if (typeof measurement?.value !== 'number') return null;
  if (DISCARDED_QUALITY_FLAGS.includes(removeNamespace(measurement.qualityControl))) return null;
  return converters[removeNamespace(measurement.unitCode)]?.(measurement.value) ?? null;
}

/** Reads text such as "5 to 10 mph". */
function parseWind(speedText: string, direction: string | null): ForecastPeriod['wind'] {
  const match = /(\d+)(?: to (\d+))? (mph|km\/h)/.exec(speedText);
  if (match === null) return null;
  const [, min, max = min, unit] = match;
  const knotsPerUnit = (unit === 'mph' ? convertMiles(1, 'km') : 1) / KMH_PER_KNOT;
  return { minKt: Number(min) * knotsPerUnit, maxKt: Number(max) * knotsPerUnit, direction };
}

/** Joins the lines that the provider wraps at a fixed width, and keeps paragraphs and list items apart. */
function unwrapText(text: string | null | undefined): string | null {
  return text?.replace(/([^\n])\n(?![\n*-])/g, '$1 ').trim() || null;
}

export const pointSchema = z.object({
  properties: z.object({
    observationStations: z.nullable(z.string()),
    forecast: optionalTextSchema,
    fireWeatherZone: optionalTextSchema,
  }),
});

const stationSchema = z.pipe(
  z.object({
    geometry: z.object({ coordinates: z.tuple([z.number(), z.number()], z.number()) }),
    properties: z.object({
      stationIdentifier: z.string(),
      name: optionalTextSchema,
      elevation: measurementSchema,
    }),
  }),
  z.transform(({ geometry, properties }) => ({
    id: properties.stationIdentifier,
    name: properties.name || properties.stationIdentifier,
    lat: geometry.coordinates[1],
    lon: geometry.coordinates[0],
    elevationM: readMeasurement(properties.elevation, TO_METERS),
  })),
);

export const stationsSchema = z.object({ features: z.array(stationSchema) });

export const observationSchema = z.pipe(
  z.object({
    properties: z.object({
      timestamp: dateTimeSchema,
      temperature: measurementSchema,
      windSpeed: measurementSchema,
      relativeHumidity: measurementSchema,
      cloudLayers: z.nullish(z.array(z.object({ amount: optionalTextSchema }))),
    }),
  }),
  z.transform(({ properties }) => {
    const covers = properties.cloudLayers?.map(({ amount }) => CLOUD_COVERS_BY_AMOUNT[amount ?? '']);
    return {
      tempC: readMeasurement(properties.temperature, TO_CELSIUS),
      windKt: readMeasurement(properties.windSpeed, TO_KNOTS),
      humidityPct: readMeasurement(properties.relativeHumidity, TO_PERCENT),
      clouds: CLOUD_COVERS.findLast((cover) => covers?.includes(cover)) ?? null,
      observedAt: properties.timestamp,
    };
  }),
);

const periodSchema = z.pipe(
  z.object({
    startTime: dateTimeSchema,
    endTime: dateTimeSchema,
    isDaytime: z.boolean(),
    temperature: z.nullish(z.number()),
    temperatureUnit: optionalTextSchema,
    windSpeed: optionalTextSchema,
    windDirection: optionalTextSchema,
    probabilityOfPrecipitation: z.nullish(z.object({ value: z.nullish(z.number()) })),
    shortForecast: optionalTextSchema,
    detailedForecast: optionalTextSchema,
  }),
  z.transform((period): ForecastPeriod => ({
    startTime: period.startTime,
    endTime: period.endTime,
    isDaytime: period.isDaytime,
    tempC: readMeasurement(
      { value: period.temperature, unitCode: `deg${period.temperatureUnit}` },
      TO_CELSIUS,
    ),
    wind: parseWind(period.windSpeed ?? '', period.windDirection || null),
    precipitationPct: period.probabilityOfPrecipitation?.value ?? null,
    shortForecast: period.shortForecast ?? '',
    detailedForecast: period.detailedForecast || null,
  })),
);

export const forecastSchema = z.object({ properties: z.object({ periods: z.array(periodSchema) }) });

const alertPropertiesSchema = z.object({
  id: z.string(),
  status: optionalTextSchema,
  messageType: optionalTextSchema,
  event: z.string(),
  severity: z.catch(z.enum(ALERT_SEVERITIES), 'Unknown'),
  headline: optionalTextSchema,
  description: optionalTextSchema,
  instruction: optionalTextSchema,
  onset: z.nullish(dateTimeSchema),
  ends: z.nullish(dateTimeSchema),
  expires: z.nullish(dateTimeSchema),
});

type AlertProperties = z.infer<typeof alertPropertiesSchema>;

/** A cancellation repeats the `event` that it ends, and the zone query also returns tests and exercises. */
function isHazard({ status, messageType }: AlertProperties): boolean {
  return (status ?? 'Actual') === 'Actual' && messageType !== 'Cancel';
}

function readAlert(properties: AlertProperties): WeatherAlert {
  return {
    id: properties.id,
    event: properties.event,
    severity: properties.severity,
    headline: unwrapText(properties.headline),
    description: unwrapText(properties.description),
    instruction: unwrapText(properties.instruction),
    startsAt: properties.onset ?? null,
    endsAt: properties.ends ?? properties.expires ?? null,
  };
}

export const alertsSchema = z.pipe(
  z.object({ features: z.array(z.object({ properties: alertPropertiesSchema })) }),
  z.transform(({ features }) =>
    features
      .map(({ properties }) => properties)
      .filter(isHazard)
      .map(readAlert),
  ),
);

export const invalidParameterSchema = z.object({ type: z.string().check(z.endsWith('InvalidParameter')) });
