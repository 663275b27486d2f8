import type { ReactNode } from 'react';
import { usePagedRow, type PagedRows } from '../../stores/usePagedRows';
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
  return row === undefined ? <PendingRow page={page} skeleton={skeleton} /> : renderRow(row, index);
}

/** Renders the row at `index`, and loads its page unless that is the first one. */
export function PagedRow<Row>(props: PagedRowProps<Row>): ReactNode {
  const row = props.rows.firstPage[props.index];
  return row === undefined ? <LazyRow {...props} /> : props.renderRow(row, props.index);
}
