const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' } as const;

/** Formats an instant in the phone's time zone, as in "Jun 12, 2026". */
export function formatDate(isoDateTime: string): string {
  return new Date(isoDateTime).toLocaleDateString('en-US', DATE_FORMAT);
}

/** Formats a `YYYY-MM-DD` date, which is the same day in every time zone. */
export function formatCalendarDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString('en-US', { ...DATE_FORMAT, timeZone: 'UTC' });
}

/** Formats as in "2:15 PM". A `timeZone` of `null` selects the phone's. */
export function formatTime(instant: Date, timeZone: string | null): string {
  return instant.toLocaleTimeString('en-US', {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: timeZone ?? undefined,
  });
}
