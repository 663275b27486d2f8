import { useNavigation, useRoute } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionQueryView } from '../../components/collections/CollectionQueryView';
import { CollectionTitleBar } from '../../components/collections/CollectionTitleBar';
import { joinDetails } from '../../components/items/itemLabels';
import { useScrollOffset } from '../../hooks/useScrollOffset';
import { formatTotalDuration } from '../../messages/formatValues';
import type { RouteOf } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import {
  usePlaylistContents,
  usePlaylistTotals,
  type PlaylistContents,
} from '../../stores/usePlaylist';
import { createPlaylistCollection } from './createPlaylistCollection';
import { createRemoveCommand } from './createRemoveCommand';
import { EntryList } from './EntryList';
import { SmartTrackList } from './smart/SmartTrackList';

function PlaylistContent(contents: PlaylistContents): ReactNode {
  const { playlist } = contents;
  const navigation = useNavigation();
  const collection = createPlaylistCollection(useCore(), playlist, () => navigation.goBack());
  const { durationMs = 0 } = usePlaylistTotals(playlist) ?? {};
  const { scrollOffset, onScroll } = useScrollOffset();
  useSelectionSource(
    collection.list,
    playlist.smartRules ? [] : [createRemoveCommand(playlist.id)],
  );

  const listProps = {
    list: collection.list,
    onScroll,
    hero: (
      <CollectionHero
        collection={collection}
        details={joinDetails([
          collection.subtitle,
          durationMs > 0 && formatTotalDuration(durationMs),
        ])}
      />
    ),
  };

  return (
    <>
      <CollectionTitleBar
        collection={collection}

        scrollOffset={scrollOffset}
      />
      {playlist.smartRules ? (
        <SmartTrackList {...listProps} playlist={playlist} rules={playlist.smartRules} />
      ) : (
        <EntryList {...listProps} contents={contents} />
      )}
    </>
  );
}

export function PlaylistScreen(): ReactNode {
  const { playlistId } = useRoute<RouteOf<'Playlist'>>().params;
  return (
    <CollectionQueryView
      query={usePlaylistContents(playlistId)}
      getArtworkPath={({ playlist }) => playlist.artworkPaths[0] ?? null}
      kind="Playlist"
      icon={ListMusic}
    >
      {(contents) => <PlaylistContent {...contents} />}
    </CollectionQueryView>
  );
}
