import type { VirtualizedListProps } from 'react-native';
import { sizes } from '../../theme/tokens';

/** Fills the screen of a phone. */
const INITIAL_HEIGHT = 14 * sizes.row;
/** Rows mount in batches of this height. More delays a touch, and less falls behind a fling. */
const BATCH_HEIGHT = 6 * sizes.row;

/** One scroll event per frame. */
export const SCROLL_THROTTLE_MS = 16;

type ListWindowProps = Pick<
  VirtualizedListProps<unknown>,
  'initialNumToRender' | 'maxToRenderPerBatch' | 'updateCellsBatchingPeriod' | 'windowSize'
>;

/** Bounds the mounted rows of a long list, and the rows that one commit mounts. */
export function getListWindowProps(rowHeight: number): ListWindowProps {
  return {
    initialNumToRender: Math.ceil(INITIAL_HEIGHT / rowHeight),
    maxToRenderPerBatch: Math.max(1, Math.round(BATCH_HEIGHT / rowHeight)),
    updateCellsBatchingPeriod: SCROLL_THROTTLE_MS,
    // In multiples of the visible height.
    windowSize: 5,
  };
}

export const LIST_WINDOW_PROPS = getListWindowProps(sizes.row);
