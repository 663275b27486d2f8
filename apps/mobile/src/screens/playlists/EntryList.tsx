import type { PlayableList } from '@linnet/core/items';
import FileMusic from 'lucide-react-native/icons/file-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getItemTitle } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { DragHandle } from '../../components/lists/DragHandle';
import { PendingRow } from '../../components/lists/PendingRow';
import { ReorderList } from '../../components/lists/ReorderList';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import type { ScrollTracking } from '../../hooks/useScrollOffset';
import { openOverlay } from '../../stores/overlayStore';
import { useCore } from '../../stores/useCore';
import {
  useItemIndexLookup,
  useMovePlaylistEntry,
  usePlaylistEntry,
  type PlaylistContents,
} from '../../stores/usePlaylist';
import { sizes, spacing } from '../../theme/tokens';
import { AddTracksSheet } from './AddTracksSheet';
import { createRemoveCommand } from './createRemoveCommand';
import { UnresolvedRow } from './UnresolvedRow';

interface EntryRowProps {
  playlistId: string;
  entryId: number;
  list: PlayableList;
  index: number;
}

function EntryRow({ playlistId, entryId, list, index }: EntryRowProps): ReactNode {
  const core = useCore();
  const { entry, page } = usePlaylistEntry(playlistId, entryId);
  if (!entry) return <PendingRow page={page} />;
  if (entry.itemType === 'unresolved')
    return <UnresolvedRow playlistId={playlistId} entry={entry} />;

  const { icon, run } = createRemoveCommand(playlistId);
  return (
    <ListItemRow
      list={list}
      index={index}
      item={entry}
      extraActions={[{ icon, label: 'Remove from playlist', onPress: () => run(core, [entry]) }]}
      dragHandle={<DragHandle title={getItemTitle(entry)} />}
    />
  );
}

function FileNote({ filePath }: { filePath: string }): ReactNode {
  return (
    <Card accessible style={styles.fileNote}>
      <IconTile icon={FileMusic} />
      <View style={styles.labels}>
        <Text variant="secondaryStrong" numberOfLines={2}>{`Follows ${filePath}`}</Text>
        <Text variant="caption" color="textSecondary">
          Edit it to make it your own. The file stays as it is.
        </Text>
      </View>
    </Card>
  );
}

interface EntryListProps {
  contents: PlaylistContents;
  list: PlayableList;
  hero: ReactNode;
  onScroll: ScrollTracking['onScroll'];
}

/** The entries of a playlist, which the user can drag into another order. */
export function EntryList({ contents, list, hero, onScroll }: EntryListProps): ReactNode {
  const { playlist, entryIds } = contents;
  const insets = useSafeAreaInsets();
  const bottomPadding = useContentBottomPadding();
  const moveEntry = useMovePlaylistEntry(contents);
  const getItemIndex = useItemIndexLookup(contents);

  const header = (
    <>
      {hero}
      {playlist.filePath !== null && <FileNote filePath={playlist.filePath} />}
      {entryIds.length === 0 && (
        <EmptyState
          isInline
          icon={ListPlus}
          title="This playlist is empty"
          message="Pick songs from your library, then drag them into the order you like."
        >
          <Button
            label="Add songs"
            icon={Plus}
            variant="filled"
            onPress={() => openOverlay(<AddTracksSheet playlist={playlist} />)}
          />
        </EmptyState>
      )}
    </>
  );

  return (
    <ReorderList
      rows={entryIds}
      getKey={String}
      renderRow={(entryId, index) => (
        <EntryRow
          playlistId={playlist.id}
          entryId={entryId}
          list={list}
          index={getItemIndex(index)}
        />
      )}
      onMove={moveEntry}
      header={header}
      topInset={insets.top + sizes.header}
      bottomPadding={bottomPadding}
      onScroll={onScroll}
    />
  );
}

const styles = StyleSheet.create({
  fileNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  labels: { flex: 1 },
});
