import type { ReactNode } from 'react';
import { sizes } from '../../theme/tokens';
import { FixedHeightList, type ListOptions } from './FixedHeightList';
import { PagedRow, type PagedContent } from './PagedRow';

/** A list of 64-high rows that loads the pages which are near the screen. */
export function PagedList<Row>({
  rows,
  renderRow,
  ...listOptions
}: PagedContent<Row> & ListOptions): ReactNode {
  return (
    <FixedHeightList
      {...listOptions}
      rowCount={rows.rowCount}
      rowHeight={sizes.row}
      renderIndex={(index) => <PagedRow rows={rows} renderRow={renderRow} index={index} />}
    />
  );
}
