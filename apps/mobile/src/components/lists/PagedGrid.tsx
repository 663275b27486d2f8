import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { FixedHeightList, type ListHandle, type ListOptions } from './FixedHeightList';
import { PagedRow, type PagedContent } from './PagedRow';
import { GRID_GAP, useGridLayout } from './useGridLayout';

const SKELETON_ROW_COUNT = 4;

function GridRow({
  renderColumn,
}: {
  renderColumn: (columnIndex: number) => ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { columnCount, coverSize, rowHeight } = useGridLayout();
  return (
    <View style={[styles.row, { height: rowHeight }]}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={{ width: coverSize }}>
          {renderColumn(columnIndex)}
        </View>
      ))}
    </View>
  );
}

function SkeletonCell(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.skeletonCover} />
      <View style={[styles.skeletonLine, styles.skeletonTitle]} />
      <View style={styles.skeletonLine} />
    </>
  );
}

export function SkeletonGrid(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeletonGrid}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <GridRow key={rowIndex} renderColumn={() => <SkeletonCell />} />
      ))}
    </View>
  );
}

interface PagedGridProps<Row>
  extends PagedContent<Row>, Pick<ListOptions, 'ref' | 'header' | 'onScroll' | 'refreshControl'> {
  /** Takes the first cell, ahead of `rows`. */
  leadingCell?: ReactNode;
}

/** A grid with one cover per element of `rows`. */
export function PagedGrid<Row>({
  ref,
  rows,
  renderRow,
  leadingCell,
  header,
  onScroll,
  refreshControl,
}: PagedGridProps<Row>): ReactNode {
  const { columnCount, rowHeight } = useGridLayout();
  const listRef = useRef<ListHandle>(null);
  const leadingCellCount = leadingCell ? 1 : 0;

  useImperativeHandle(ref, () => ({
    scrollToTop: (options) => listRef.current?.scrollToTop(options),
    scrollToIndex: (index) =>
      listRef.current?.scrollToIndex(Math.floor((index + leadingCellCount) / columnCount)),
  }));

  function renderCell(cellIndex: number): ReactNode {
    const index = cellIndex - leadingCellCount;
    if (index < 0) return leadingCell;
    if (index >= rows.rowCount) return null;
    return <PagedRow rows={rows} renderRow={renderRow} index={index} skeleton={<SkeletonCell />} />;
  }

  return (
    <FixedHeightList
      ref={listRef}
      header={header}
      onScroll={onScroll}
      refreshControl={refreshControl}
      rowCount={Math.ceil((rows.rowCount + leadingCellCount) / columnCount)}
      rowHeight={rowHeight}
      renderIndex={(rowIndex) => (
        <GridRow renderColumn={(columnIndex) => renderCell(rowIndex * columnCount + columnIndex)} />
      )}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: GRID_GAP,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
  skeletonGrid: { flex: 1, overflow: 'hidden' },
  skeletonCover: { aspectRatio: 1, borderRadius: radius.lg, backgroundColor: palette.placeholder },
  skeletonLine: {
    width: '45%',
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radius.xs,
    backgroundColor: palette.placeholder,
  },
  skeletonTitle: { width: '70%', height: 12, marginTop: spacing.md },
}));
