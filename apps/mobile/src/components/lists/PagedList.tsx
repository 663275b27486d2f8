import type { ReactNode } from 'react';
import { VirtualizedList } from 'react-native';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { usePagedRow, type PagedRows, type PagedSource } from '../../stores/usePagedRows';
import { sizes } from '../../theme/tokens';
import { SkeletonRow } from '../ui/SkeletonRows';

/** In multiples of the visible height. */
const RENDERED_WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 14;

type RenderRow<Row> = (row: Row, index: number) => ReactNode;

interface LazyRowProps<Row> {
  source: PagedSource<Row>;
  index: number;
  renderRow: RenderRow<Row>;
}

function LazyRow<Row>({ source, index, renderRow }: LazyRowProps<Row>): ReactNode {
  const row = usePagedRow(source, index);
  return row === undefined ? <SkeletonRow /> : renderRow(row, index);
}

interface PagedListProps<Row> {
  rows: PagedRows<Row>;
  renderRow: RenderRow<Row>;
}

/** A list whose cost does not depend on its length: it holds no array of all rows. */
export function PagedList<Row>({ rows, renderRow }: PagedListProps<Row>): ReactNode {
  const paddingBottom = useContentBottomPadding();
  return (
    <VirtualizedList<number>
      data={rows}
      getItemCount={() => rows.rowCount}
      getItem={(_, index) => index}
      getItemLayout={(_, index) => ({ index, length: sizes.row, offset: index * sizes.row })}
      keyExtractor={String}
      renderItem={({ index }) => {
        const row = rows.firstPage[index];
        return row === undefined ? (
          <LazyRow source={rows.source} index={index} renderRow={renderRow} />
        ) : (
          <>{renderRow(row, index)}</>
        );
      }}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
