import * as z from 'zod/mini';

import { dateTimeSchema } from './weather';

/** Ordered from the most severe. */
export const ALERT_SEVERITIES = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'] as const;

export const weatherAlertSchema = z.object({
  id: z.string(),
  event: z.string(),
  severity: z.enum(ALERT_SEVERITIES),
  headline: z.nullable(z.string()),
  description: z.nullable(z.string()),
  instruction: z.nullable(z.string()),
  startsAt: z.nullable(dateTimeSchema),
  endsAt: z.nullable(dateTimeSchema),
});

export type WeatherAlert = z.infer<typeof weatherAlertSchema>;

/** Returns the alerts that have not ended, the most severe first. */
export function getActiveAlerts(alerts: readonly WeatherAlert[], nowMs: number): WeatherAlert[] {
  return alerts
    .filter(({ endsAt }) => endsAt === null || Date.parse(endsAt) > nowMs)
    .sort(
      (first, second) => ALERT_SEVERITIES.indexOf(first.severity) - ALERT_SEVERITIES.indexOf(second.severity),
    );
}
