import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { LIST_WINDOW_PROPS } from '../lists/listWindow';
import { SectionTitle } from './SectionTitle';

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
  return (
    <>
      <SectionTitle title={title} action={onSeeAll && { label: 'See all', onPress: onSeeAll }} />
      <FlatList
        {...LIST_WINDOW_PROPS}
        horizontal
        data={rows}
        keyExtractor={getKey}
        renderItem={({ item }) => renderCell(item)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rail}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rail: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
});
