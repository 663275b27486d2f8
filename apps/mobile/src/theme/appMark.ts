/** The bird is drawn in a square of this size, and is filled with the even-odd rule. */
export const MARK_SIZE = 100;

const BODY_PATH =
  'M69 9C76.5 9 82.7 13 86 19.5L97.5 22.5L88 31C87.7 35 89.5 39 89.5 45C89.5 65 74 79 55 79C48.5 79 43 77.6 38 75L15 91L12.5 83.5L3 83L44.5 37.5C48 33.6 49.5 30 51 25C53.8 15.6 60 9 69 9Z';
const WING_PATH = 'M70 39C73 58 57 71.5 30 65C51 64.5 66 57 70 39Z';
const EYE_PATH = 'M72.5 23.5a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0Z';

export const MARK_PATH = BODY_PATH + WING_PATH + EYE_PATH;

/** Fractions of the app icon's width. */
export const ICON_MARK_RATIO = 0.68;
export const ICON_CORNER_RATIO = 0.225;
