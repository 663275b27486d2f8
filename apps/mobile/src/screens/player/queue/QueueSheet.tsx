import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeItems, joinDetails } from '../../../components/items/itemLabels';
import { openNewPlaylistDialog } from '../../../components/playlists/PlaylistNameDialog';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { formatInteger } from '../../../messages/formatValues';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { useQueue } from '../../../stores/usePlayback';
import { spacing } from '../../../theme/tokens';
import { useCloseOnEmptyQueue } from '../useCloseOnEmptyQueue';
import { QueueList } from './QueueList';

function QueueHeader(): ReactNode {
  const { playback } = useCore();
  const { entries, currentIndex } = useQueue((queue) => queue);
  const upcomingCount = entries.length - currentIndex - 1;

  function clearOtherEntries(): void {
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
          {joinDetails([
            describeItems(entries),
            upcomingCount > 0 && `${formatInteger(upcomingCount)} up next`,
          ])}
        </Text>
      </View>
      <Button
        label="Clear"
        size="small"
        isDisabled={entries.length <= 1}
        onPress={clearOtherEntries}
      />
    </View>
  );
}

export function QueueSheet(): ReactNode {
  const { playback } = useCore();
  useCloseOnEmptyQueue();

  return (
    <Sheet title="Queue" header={<QueueHeader />} isTall>
      <QueueList />
      <Button
        label="Save as playlist"
        icon={ListPlus}
        onPress={() => openNewPlaylistDialog(playback.queueStore.getState().entries)}
        style={styles.saveButton}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  saveButton: { marginHorizontal: spacing.page, marginTop: spacing.md },
});
