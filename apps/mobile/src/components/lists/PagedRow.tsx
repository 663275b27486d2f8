import { useDeferredValue, type ReactNode } from 'react';
import { getPreloadIndex } from '../../stores/paging';
import { usePagedRow, type PagedRows, type PageSource } from '../../stores/usePagedRows';
import { PendingRow } from './PendingRow';

export interface PagedContent<Row> {
  rows: PagedRows<Row>;
  renderRow: (row: Row, index: number) => ReactNode;
}

interface PagedRowProps<Row> extends PagedContent<Row> {
  index: number;
  skeleton?: ReactNode;
}

function LazyRow<Row>({ rows, renderRow, index, skeleton }: PagedRowProps<Row>): ReactNode {
  const { row, page } = usePagedRow(rows.source, index);
  // All mounted rows of a page receive it at once, so they render in short slices.
  const isLoaded = useDeferredValue(row !== undefined);
  if (row === undefined || !isLoaded) return <PendingRow page={page} skeleton={skeleton} />;
  return renderRow(row, index);
}

function PagePreloader<Row>({ source, index }: { source: PageSource<Row>; index: number }): null {
  usePagedRow(source, index);
  return null;
}

/** Renders the row at `index`, and loads its page unless that is the first one. */
export function PagedRow<Row>(props: PagedRowProps<Row>): ReactNode {
  const { rows, index, renderRow } = props;
  const row = rows.firstPage[index];
  const preloadIndex = getPreloadIndex(index, rows.rowCount);
  return (
    <>
      {row === undefined ? <LazyRow {...props} /> : renderRow(row, index)}
      {preloadIndex !== null && <PagePreloader source={rows.source} index={preloadIndex} />}
    </>
  );
}
