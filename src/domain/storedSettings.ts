import * as z from 'zod/mini';

import { DEFAULT_FILTERS, MAX_DISTANCE_MI, MAX_ELEVATION_FT, type FilterSettings } from './filterSettings';
import { MAX_ZOOM, type MapCamera } from './mapModel';
import type { ChosenArea } from './position';
import {
  DEFAULT_PREFERENCES,
  LIST_SORTS,
  MAP_TYPES,
  THEME_PREFERENCES,
  UNIT_SYSTEMS,
  type Preferences,
} from './preferences';
import { LAND_TYPES } from './site';
import { coordinateShape } from './siteSchema';

/** Each field is stored as JSON under its own name. */
export interface StoredSettings {
  filters: FilterSettings;
  preferences: Preferences;
  chosenArea: ChosenArea | null;
  camera: MapCamera | null;
}

const toggleSchema = z.catch(z.boolean(), false);
const elevationLimitSchema = z.catch(z.nullable(z.number().check(z.gte(0), z.lte(MAX_ELEVATION_FT))), null);

const filtersSchema = z.object({
  water: toggleSchema,
  toilets: toggleSchema,
  bigRig: toggleSchema,
  tent: toggleSchema,
  pets: toggleSchema,
  fire: toggleSchema,
  cellSignal: toggleSchema,
  maxDistanceMi: z.catch(z.int().check(z.gte(0), z.lte(MAX_DISTANCE_MI)), 0),
  landTypes: z.catch(z.array(z.enum(LAND_TYPES)), []),
  hideHikeAndBoatIn: toggleSchema,
  comfortableMonth: z.catch(z.nullable(z.int().check(z.gte(0), z.lte(11))), null),
  minElevationFt: elevationLimitSchema,
  maxElevationFt: elevationLimitSchema,
});

const preferencesSchema = z.object({
  mapType: z.catch(z.enum(MAP_TYPES), DEFAULT_PREFERENCES.mapType),
  units: z.catch(z.enum(UNIT_SYSTEMS), DEFAULT_PREFERENCES.units),
  listSort: z.catch(z.enum(LIST_SORTS), DEFAULT_PREFERENCES.listSort),
  theme: z.catch(z.enum(THEME_PREFERENCES), DEFAULT_PREFERENCES.theme),
});

const chosenAreaSchema = z.object({ ...coordinateShape, label: z.string() });
const cameraSchema = z.object({ ...coordinateShape, zoom: z.number().check(z.gte(0), z.lte(MAX_ZOOM)) });

const storedSettingsSchema = z.object({
  filters: z.catch(filtersSchema, DEFAULT_FILTERS),
  preferences: z.catch(preferencesSchema, DEFAULT_PREFERENCES),
  chosenArea: z.catch(z.nullable(chosenAreaSchema), null),
  camera: z.catch(z.nullable(cameraSchema), null),
});

/** A missing or invalid value resets only itself. */
export function parseStoredSettings(values: Record<keyof StoredSettings, unknown>): StoredSettings {
  return storedSettingsSchema.parse(values);
}
