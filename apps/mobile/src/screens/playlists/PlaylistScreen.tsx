import type { PlayableList } from '@linnet/core/items';
import { useNavigation, useRoute } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionQueryView } from '../../components/collections/CollectionQueryView';
import { CollectionTitleBar } from '../../components/collections/CollectionTitleBar';
import { getItemTitle, joinDetails } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { DragHandle } from '../../components/lists/DragHandle';
import { PendingRow } from '../../components/lists/PendingRow';
import { ReorderList } from '../../components/lists/ReorderList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { formatTotalDuration } from '../../messages/formatValues';
import type { RouteOf } from '../../navigation/routes';
import { openOverlay } from '../../stores/overlayStore';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import {
  useItemIndexLookup,
  useMovePlaylistEntry,
  usePlaylistContents,
  usePlaylistEntry,
  usePlaylistTotals,
  type PlaylistContents,
} from '../../stores/usePlaylist';
import { sizes } from '../../theme/tokens';
import { AddSongsSheet } from './AddSongsSheet';
import { createPlaylistCollection } from './createPlaylistCollection';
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

function PlaylistContent(contents: PlaylistContents): ReactNode {
  const { playlist, entryIds } = contents;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useContentBottomPadding();
  const collection = createPlaylistCollection(useCore(), playlist, () => navigation.goBack());
  const { durationMs = 0 } = usePlaylistTotals(playlist) ?? {};
  const moveEntry = useMovePlaylistEntry(contents);
  const getItemIndex = useItemIndexLookup(contents);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  useSelectionSource(collection.list, [createRemoveCommand(playlist.id)]);

  const header = (
    <>
      <CollectionHero
        collection={collection}
        details={joinDetails([
          collection.subtitle,
          durationMs > 0 && formatTotalDuration(durationMs),
        ])}
      />
      {entryIds.length === 0 && (
        <EmptyState
          icon={ListPlus}
          title="This playlist is empty"
          message="Pick songs from your library, then drag them into the order you like."
        >
          <Button
            label="Add songs"
            icon={Plus}
            variant="filled"
            onPress={() => openOverlay(<AddSongsSheet playlist={playlist} />)}
          />
        </EmptyState>
      )}
    </>
  );
  return (
    <>
      <CollectionTitleBar collection={collection} scrollOffset={scrollOffset} />
      <ReorderList
        rows={entryIds}
        getKey={String}
        renderRow={(entryId, index) => (
          <EntryRow
            playlistId={playlist.id}
            entryId={entryId}
            list={collection.list}
            index={getItemIndex(index)}
          />
        )}
        onMove={moveEntry}
        header={header}
        topInset={insets.top + sizes.header}
        bottomPadding={bottomPadding}
        onScroll={trackScroll}
      />
    </>
  );
}

export function PlaylistScreen(): ReactNode {
  const { playlistId } = useRoute<RouteOf<'Playlist'>>().params;
  return (
    <CollectionQueryView query={usePlaylistContents(playlistId)} kind="Playlist" icon={ListMusic}>
      {(contents) => <PlaylistContent {...contents} />}
    </CollectionQueryView>
  );
}
