import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { FixedHeightList, type ListOptions } from './FixedHeightList';
import { GRID_GAP, useGridLayout } from './useGridLayout';

interface FixedHeightGridProps extends ListOptions {
  cellCount: number;
  rowHeight: number;
  renderCell: (index: number) => ReactNode;
}

/** A `FixedHeightList` whose rows have the columns of `useGridLayout`. */
export function FixedHeightGrid({
  cellCount,
  rowHeight,
  renderCell,
  ...listOptions
}: FixedHeightGridProps): ReactNode {
  const { columnCount, coverSize } = useGridLayout();

  function renderRow(rowIndex: number): ReactNode {
    const firstIndex = rowIndex * columnCount;
    return (
      <View style={[styles.row, { height: rowHeight }]}>
        {Array.from({ length: Math.min(columnCount, cellCount - firstIndex) }, (_, columnIndex) => (
          <View key={columnIndex} style={{ width: coverSize }}>
            {renderCell(firstIndex + columnIndex)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FixedHeightList
      {...listOptions}
      rowCount={Math.ceil(cellCount / columnCount)}
      rowHeight={rowHeight}
      renderIndex={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: GRID_GAP,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
});
