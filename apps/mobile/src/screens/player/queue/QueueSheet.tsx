import type { QueueEntry } from '@linnet/core/playback';
import ListMusic from 'lucide-react-native/icons/list-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemRow } from '../../../components/items/ItemRow';
import { ReorderList } from '../../../components/lists/ReorderList';
import { openNewPlaylistDialog } from '../../../components/playlists/PlaylistNameDialog';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../messages/formatValues';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { usePlayback, useQueue } from '../../../stores/usePlayback';
import { spacing } from '../../../theme/tokens';
import { useCloseOnEmptyQueue } from '../useCloseOnEmptyQueue';
import { UpcomingRow } from './UpcomingRow';

function getEntryKey(entry: QueueEntry): string {
  return String(entry.entryId);
}

function QueueHeader({ upcomingCount }: { upcomingCount: number }): ReactNode {
  const { playback } = useCore();

  function clearUpcoming(): void {
    const undoClear = playback.clearOtherEntries();
    showToast('Queue cleared', { action: { label: 'Undo', onPress: undoClear } });
  }

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          Queue
        </Text>
        <Text variant="secondary" color="textSecondary" isTabular>
          {formatCount(upcomingCount, 'item')} up next
        </Text>
      </View>
      <Button label="Clear" size="small" isDisabled={upcomingCount === 0} onPress={clearUpcoming} />
    </View>
  );
}

export function QueueSheet(): ReactNode {
  const { playback } = useCore();
  const currentItem = usePlayback((state) => state.currentItem);
  const entries = useQueue((state) => state.entries);
  const nextIndex = useQueue((state) => state.currentIndex + 1);
  const upcomingEntries = useMemo(() => entries.slice(nextIndex), [entries, nextIndex]);
  useCloseOnEmptyQueue();

  return (
    <Sheet title="Queue" header={<QueueHeader upcomingCount={upcomingEntries.length} />} isTall>
      {currentItem && <ItemRow item={currentItem} onPlay={playback.play} />}
      {upcomingEntries.length === 0 ? (
        <EmptyState
          icon={ListMusic}
          title="Nothing up next"
          message="Choose Play next or Add to queue on any song or station."
        />
      ) : (
        <View style={styles.upcoming}>
          <Text
            role="heading"
            variant="secondaryStrong"
            color="textSecondary"
            style={styles.section}
          >
            Up next
          </Text>
          <ReorderList
            rows={upcomingEntries}
            getKey={getEntryKey}
            renderRow={(entry, index) => (
              <UpcomingRow entry={entry} upcomingEntries={upcomingEntries} index={index} />
            )}
            onMove={(fromIndex, toIndex) =>
              playback.moveEntry(upcomingEntries[fromIndex]?.entryId ?? 0, nextIndex + toIndex)
            }
          />
        </View>
      )}
      <Button
        label="Save as playlist"
        icon={ListPlus}
        onPress={() => openNewPlaylistDialog(entries)}
        style={styles.saveButton}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  upcoming: { flex: 1 },
  section: { paddingHorizontal: spacing.page, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  saveButton: { marginHorizontal: spacing.page, marginTop: spacing.md },
});
