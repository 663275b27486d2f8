import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FixedHeightGrid } from '../../components/lists/FixedHeightGrid';
import { PagedRow } from '../../components/lists/PagedRow';
import { GRID_GAP } from '../../components/lists/useGridLayout';
import type { PagedRows } from '../../stores/usePagedRows';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { GenreCard, useGenreCardHeight } from './GenreCard';
import type { ListedCategory } from './useCategoryRows';

const SKELETON_CELL_COUNT = 12;

function SkeletonCard(): ReactNode {
  const styles = useStyles();
  return <View style={[styles.skeletonCard, { height: useGenreCardHeight() }]} />;
}

export function SkeletonGenreGrid(): ReactNode {
  const styles = useStyles();
  const rowHeight = useGenreCardHeight() + GRID_GAP;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeletonGrid}>
      <FixedHeightGrid
        cellCount={SKELETON_CELL_COUNT}
        rowHeight={rowHeight}
        renderCell={() => <SkeletonCard />}
      />
    </View>
  );
}

export function GenreGrid({
  rows,
  header,
}: {
  rows: PagedRows<ListedCategory>;
  header?: ReactNode;
}): ReactNode {
  const rowHeight = useGenreCardHeight() + GRID_GAP;
  return (
    <FixedHeightGrid
      header={header}
      cellCount={rows.rowCount}
      rowHeight={rowHeight}
      renderCell={(index) => (
        <PagedRow
          rows={rows}
          index={index}
          skeleton={<SkeletonCard />}
          renderRow={(genre) => <GenreCard genre={genre} />}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  skeletonGrid: { flex: 1 },
  skeletonCard: { borderRadius: radius.lg, backgroundColor: palette.placeholder },
}));
