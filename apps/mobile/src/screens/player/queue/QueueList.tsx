import type { QueueEntry } from '@linnet/core/playback';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReorderList } from '../../../components/lists/ReorderList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useCore } from '../../../stores/useCore';
import { useQueue } from '../../../stores/usePlayback';
import { sizes } from '../../../theme/tokens';
import { QueueRow } from './QueueRow';
import { UpNextHeading } from './UpNextHeading';
import { useEntryRemoval } from './useEntryRemoval';

const HEADING_ROW = 'upNext';

type Row = QueueEntry | typeof HEADING_ROW;

function getRowKey(row: Row): string {
  return row === HEADING_ROW ? row : String(row.entryId);
}

function buildRows(entries: readonly QueueEntry[], headingIndex: number): Row[] {
  const rows: Row[] = entries.slice();
  if (headingIndex < entries.length) rows.splice(headingIndex, 0, HEADING_ROW);
  return rows;
}

/** Every entry of the queue. It opens at the current one, with the earlier ones above. */
export function QueueList(): ReactNode {
  const { playback } = useCore();
  const { entries, currentIndex } = useQueue((queue) => queue);
  const [initialIndex] = useState(currentIndex);
  const [listHeight, setListHeight] = useState(useWindowDimensions().height);
  const removeEntry = useEntryRemoval();
  const headingIndex = currentIndex + 1;
  const rows = useMemo(() => buildRows(entries, headingIndex), [entries, headingIndex]);

  function moveRow(fromIndex: number, toIndex: number): void {
    const row = rows[fromIndex];
    if (!row || row === HEADING_ROW) return;
    const endsBelowHeading =
      toIndex > headingIndex || (toIndex === headingIndex && fromIndex < toIndex);
    playback.moveEntry(row, endsBelowHeading ? toIndex - 1 : toIndex);
  }

  function renderRow(row: Row, rowIndex: number): ReactNode {
    if (row === HEADING_ROW) return <UpNextHeading />;
    return (
      <QueueRow
        entry={row}
        entries={entries}
        index={rowIndex > headingIndex ? rowIndex - 1 : rowIndex}
        isCurrent={rowIndex === currentIndex}
        onRemove={removeEntry}
      />
    );
  }

  // The footer is tall enough for the current entry to be scrolled to the top.
  const footer = (
    <View style={{ minHeight: Math.max(0, listHeight - (rows.length - currentIndex) * sizes.row) }}>
      {headingIndex === entries.length && (
        <EmptyState
          icon={ListMusic}
          title="Nothing up next"
          message="Choose Play next or Add to queue on any song or station."
          isInline
        />
      )}
    </View>
  );

  return (
    <View onLayout={(event) => setListHeight(event.nativeEvent.layout.height)} style={styles.list}>
      <ReorderList
        rows={rows}
        getKey={getRowKey}
        renderRow={renderRow}
        onMove={moveRow}
        // The list rejects an index that a removal has put past its end.
        initialIndex={initialIndex < rows.length ? initialIndex : 0}
        footer={footer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
