export const MAX_LYRICS_BYTES = 1_000_000;
export const MAX_ARTWORK_BYTES = 20_000_000;
/** All bytes that are read for one file's tags. */
export const MAX_TAG_BYTES = 32_000_000;
/** Frames, items, blocks or chunks in one list. It bounds the time that a damaged file takes. */
export const MAX_ENTRY_COUNT = 2000;
