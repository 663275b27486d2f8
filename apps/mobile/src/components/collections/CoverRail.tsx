import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { MemoizedRow } from '../lists/MemoizedRow';
import { SectionTitle } from './SectionTitle';

/** The covers that a phone shows. The others mount afterwards, a few at a time. */
const RAIL_WINDOW_PROPS = { initialNumToRender: 4, maxToRenderPerBatch: 1, windowSize: 5 };

interface CoverRailProps<Row> {
  title: string;
  rows: Row[];
  getKey: (row: Row) => string;
  renderCell: (row: Row) => ReactElement;
  onSeeAll?: () => void;
}

/** A titled horizontal list. It is absent when `rows` is empty. */
export function CoverRail<Row>({
  title,
  rows,
  getKey,
  renderCell,
  onSeeAll,
}: CoverRailProps<Row>): ReactNode {
  if (rows.length === 0) return null;

  function renderIndex(index: number): ReactNode {
    const row = rows[index];
    return row !== undefined && renderCell(row);
  }

  return (
    <>
      <SectionTitle title={title} action={onSeeAll && { label: 'See all', onPress: onSeeAll }} />
      <FlatList
        {...RAIL_WINDOW_PROPS}
        horizontal
        data={rows}
        keyExtractor={getKey}
        renderItem={({ index }) => <MemoizedRow index={index} renderIndex={renderIndex} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rail}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rail: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
});
