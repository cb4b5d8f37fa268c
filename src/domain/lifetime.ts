export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A start in the future means that the clock was set back, so the age is unknown and counts as expired. */
export function isWithinLifetime(startMs: number, lifetimeMs: number, nowMs: number): boolean {
  return nowMs >= startMs && nowMs - startMs < lifetimeMs;
}
