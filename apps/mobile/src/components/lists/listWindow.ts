/** Bounds the mounted rows of every long list. */
export const LIST_WINDOW_PROPS = {
  initialNumToRender: 14,
  /** In multiples of the visible height. */
  windowSize: 5,
};

/** One scroll event per frame. */
export const SCROLL_THROTTLE_MS = 16;
