import { StyleSheet } from 'react-native';
import { fonts, spacing } from '../../../theme/tokens';

const TIMED_LINE_HEIGHT = 28;
export const TIMED_ROW_HEIGHT = TIMED_LINE_HEIGHT + 2 * spacing.sm;
export const UNTIMED_ROW_HEIGHT = 26;
/** The lowest opacity that keeps a contrast of 4.5:1 on the backdrop of a white cover. */
export const DIMMED_OPACITY = 0.54;

export const lyricsStyles = StyleSheet.create({
  timed: {
    color: 'white',
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: TIMED_LINE_HEIGHT,
    letterSpacing: -0.4,
  },
  background: { fontSize: 17, letterSpacing: -0.2 },
  untimed: {
    color: 'white',
    fontFamily: fonts.medium,
    fontSize: 17,
    lineHeight: UNTIMED_ROW_HEIGHT,
  },
  dimmed: { opacity: DIMMED_OPACITY },
});
