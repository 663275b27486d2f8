import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, spacing, typography } from '../../theme/tokens';

export const GRID_GAP = spacing.lg;
const MIN_COLUMN_COUNT = 2;
/** Gives every phone two columns, and a tablet more. */
const MAX_COVER_SIZE = 200;
const LABELS_HEIGHT = typography.bodyStrong.lineHeight + typography.caption.lineHeight;

interface GridLayout {
  columnCount: number;
  coverSize: number;
  rowHeight: number;
}

export function useGridLayout(): GridLayout {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const widthWithGap = useSafeAreaFrame().width - 2 * spacing.page + GRID_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.ceil(widthWithGap / (MAX_COVER_SIZE + GRID_GAP)),
  );
  const coverSize = Math.floor(widthWithGap / columnCount - GRID_GAP);
  const rowHeight = coverSize + spacing.sm + Math.ceil(LABELS_HEIGHT * fontScale) + spacing.page;
  return { columnCount, coverSize, rowHeight };
}
