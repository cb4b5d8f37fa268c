import * as z from 'zod/mini';

import type { Coordinate } from '../../src/domain/geo';
import { SERVICE_MODES } from '../services/createStandInServices';

/** The values of each URL parameter, default first. The Expo server reserves the name `platform`. */
export const SETTING_OPTIONS = {
  connectivity: ['online', 'offline'],
  location: ['notAsked', 'granted', 'approximate', 'denied', 'noFix', 'slow'],
  os: ['ios', 'android'],
  planner: ['installed', 'missing'],
  ...SERVICE_MODES,
  launch: ['normal', 'slow', 'crash'],
  siteImport: ['normal', 'slow', 'failing'],
  textSize: ['100', '200'],
  systemBars: ['framed', 'always'],
} as const;

export type OptionSettingName = keyof typeof SETTING_OPTIONS;

export type PreviewSettings = { [Name in OptionSettingName]: (typeof SETTING_OPTIONS)[Name][number] } & {
  /** "latitude,longitude" in decimal degrees. */
  position: string;
};

export const POSITION_PRESETS = {
  'Moab, UT': '38.5733,-109.5498',
  'Salida, CO': '38.5347,-105.9989',
  'Bend, OR': '44.0582,-121.3153',
  'Quartzsite, AZ': '33.6639,-114.2299',
  'Asheville, NC': '35.5951,-82.5515',
  'Fairbanks, AK': '64.8378,-147.7164',
};

const createDegreesSchema = (limit: number) => z.number().check(z.gte(-limit), z.lte(limit));
const positionSchema = z.tuple([createDegreesSchema(90), createDegreesSchema(180)]);

export function parsePosition(text: string): Coordinate | null {
  const { data } = positionSchema.safeParse(text.split(',').map(parseFloat));
  return data ? { lat: data[0], lon: data[1] } : null;
}

/** A missing or invalid parameter takes its default. */
export function parseSettings(search: string): PreviewSettings {
  const parameters = new URLSearchParams(search);
  const optionEntries = Object.entries(SETTING_OPTIONS).map(([name, options]) => [
    name,
    options.find((option) => option === parameters.get(name)) ?? options[0],
  ]);
  const position = parameters.get('position') ?? '';
  return {
    ...Object.fromEntries(optionEntries),
    position: parsePosition(position) ? position : POSITION_PRESETS['Moab, UT'],
  };
}

/** Returns a query string that omits each default value. */
export function serializeSettings(settings: PreviewSettings): string {
  const defaults: Record<string, string> = parseSettings('');
  const changedEntries = Object.entries(settings).filter(([name, value]) => value !== defaults[name]);
  return new URLSearchParams(changedEntries).toString().replaceAll('%2C', ',');
}
