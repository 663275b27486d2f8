const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
/** Music counts as long unplayed after this many days. */
const UNPLAYED_DAY_COUNT = 60;
const HASH_PRIME = 1_000_003;
/** `HASH_PRIME` divided by the golden ratio, which spreads consecutive days far apart. */
const HASH_STEP = 618_036;

/** Returns the number of days since 1970 in the device's time zone. */
export function getDayNumber(): number {
  const now = new Date();
  return Math.floor((now.getTime() - now.getTimezoneOffset() * MS_PER_MINUTE) / MS_PER_DAY);
}

/** Returns the time before which a last play is long ago. It is constant during `dayNumber`. */
export function getUnplayedCutoff(dayNumber: number): string {
  return new Date((dayNumber - UNPLAYED_DAY_COUNT) * MS_PER_DAY).toISOString();
}

/** Returns an ORDER BY term that shuffles by `integerColumn`, the same way all day. */
export function buildDailyOrder(integerColumn: string, dayNumber: number): string {
  const multiplier = 1 + ((dayNumber * HASH_STEP) % (HASH_PRIME - 1));
  return `(${integerColumn} + ${dayNumber}) * ${multiplier} % ${HASH_PRIME}`;
}
