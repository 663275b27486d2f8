const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MAX_SHOWN_MINUTES = 99;

/** Returns "42 min left" or "9 hr left". One unit keeps it short enough for a row. */
export function formatTimeLeft(remainingMs: number): string {
  const minutes = Math.max(1, Math.ceil(remainingMs / MS_PER_MINUTE));
  if (minutes <= MAX_SHOWN_MINUTES) return `${minutes} min left`;
  return `${Math.round(minutes / MINUTES_PER_HOUR)} hr left`;
}
