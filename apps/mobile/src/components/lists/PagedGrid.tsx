import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { FixedHeightGrid } from './FixedHeightGrid';
import type { ListHandle, ListOptions } from './FixedHeightList';
import { PagedRow, type PagedContent } from './PagedRow';
import { useGridLayout } from './useGridLayout';

const SKELETON_ROW_COUNT = 4;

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
  const { columnCount, rowHeight } = useGridLayout();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeletonGrid}>
      <FixedHeightGrid
        cellCount={SKELETON_ROW_COUNT * columnCount}
        rowHeight={rowHeight}
        renderCell={() => <SkeletonCell />}
      />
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
    return <PagedRow rows={rows} renderRow={renderRow} index={index} skeleton={<SkeletonCell />} />;
  }

  return (
    <FixedHeightGrid
      ref={listRef}
      header={header}
      onScroll={onScroll}
      refreshControl={refreshControl}
      cellCount={rows.rowCount + leadingCellCount}
      rowHeight={rowHeight}
      renderCell={renderCell}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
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
