const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const integerFormat = new Intl.NumberFormat('en-US');

/** Returns "1 song" or "1,200 songs". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns "3:07" or "1:02:07". */
export function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000);
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  if (hours === 0) return `${totalMinutes}:${seconds}`;
  return `${hours}:${String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0')}:${seconds}`;
}

/** Returns "42 min" or "2 hr 5 min". Only an empty list gives "0 min". */
export function formatTotalDuration(durationMs: number): string {
  const totalMinutes = Math.max(
    Math.round(durationMs / 1000 / SECONDS_PER_MINUTE),
    Math.sign(durationMs),
  );
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** Returns "8.4 MB" or "312 kB", in decimal units as both operating systems do. */
export function formatBytes(byteCount: number): string {
  const unitIndex = Math.min(
    Math.floor(Math.log10(Math.max(1, byteCount)) / 3),
    BYTE_UNITS.length - 1,
  );
  const value = byteCount / 1000 ** unitIndex;
  const fractionDigits = unitIndex > 1 && value < 100 ? 1 : 0;
  return `${value.toFixed(fractionDigits)} ${BYTE_UNITS[unitIndex] ?? ''}`;
}
