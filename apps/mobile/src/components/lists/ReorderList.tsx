import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList, {
  useIsActive,
  type ReorderableListProps,
} from 'react-native-reorderable-list';
import { createThemedStyles } from '../../theme/ThemeContext';
import { shadows, sizes, spacing } from '../../theme/tokens';
import { LIST_WINDOW_PROPS } from './listWindow';
import { useDragSnapshot } from './useDragSnapshot';

const HANDLE_COLUMN_WIDTH = sizes.touchTarget + spacing.page;
/** Replaces the library's translucent, scaled row. */
const DRAGGED_CELL_STYLE = { opacity: 1, transform: [] };

/** The list's default pan gesture covers its whole width, and blocks the swipe that goes back. */
function createHandleColumnGesture(): PanGesture {
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- The list calls the builder API's methods, although its types name the hook API's gesture.
  return Gesture.Pan().hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH }) as unknown as PanGesture;
}

interface RowPosition {
  index: number;
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const RowPositionContext = createContext<RowPosition | null>(null);

function ReorderRow({ children, ...position }: RowPosition & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isDragged = useIsActive();
  return (
    <View role="listitem" style={isDragged && styles.draggedRow}>
      <RowPositionContext value={position}>{children}</RowPositionContext>
    </View>
  );
}

interface ReorderListProps<Row> {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  /** Returns a row of height `sizes.row` that ends with a `DragHandle`. */
  renderRow: (row: Row, index: number) => ReactNode;
  /** Must update `rows` at once, and save afterwards. */
  onMove: (fromIndex: number, toIndex: number) => void;
  header?: ReactNode;
  footer?: ReactElement;
  /** The row that is at the top when the list appears. */
  initialIndex?: number;
  /** The height that other views cover at the top of the list. */
  topInset?: number;
  /** The height that other views cover at the bottom of the list. */
  bottomPadding?: number;
  onScroll?: ReorderableListProps<Row>['onScroll'];
}

/** A virtualized list whose rows are dragged by a handle. It scrolls when a row nears an edge. */
export function ReorderList<Row>({
  getKey,
  header,
  footer,
  initialIndex,
  topInset = 0,
  bottomPadding = 0,
  onScroll,
  ...rowProps
}: ReorderListProps<Row>): ReactNode {
  const { snapshot, releaseSnapshot, ...dragHandlers } = useDragSnapshot(rowProps);
  const { rows, renderRow, onMove } = snapshot;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panGesture] = useState(createHandleColumnGesture);
  const autoscrollOffset = useMemo(
    () => ({ start: topInset, end: bottomPadding }),
    [topInset, bottomPadding],
  );

  return (
    <ReorderableList
      {...LIST_WINDOW_PROPS}
      role="list"
      // The list declares a mutable array, but only reads it.
      data={rows as Row[]}
      keyExtractor={getKey}
      getItemLayout={(_, index) => ({
        index,
        length: sizes.row,
        offset: headerHeight + index * sizes.row,
      })}
      renderItem={({ item, index }) => (
        <ReorderRow index={index} rowCount={rows.length} onMove={onMove}>
          {renderRow(item, index)}
        </ReorderRow>
      )}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      ListFooterComponent={footer}
      initialScrollIndex={initialIndex}
      {...dragHandlers}
      onReorder={({ from, to }) => {
        onMove(from, to);
        releaseSnapshot();
      }}
      onScroll={onScroll}
      panGesture={panGesture}
      autoscrollThresholdOffset={autoscrollOffset}
      cellAnimations={DRAGGED_CELL_STYLE}
      shouldUpdateActiveItem
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  draggedRow: { backgroundColor: palette.controlBackground, boxShadow: shadows.floating },
}));
