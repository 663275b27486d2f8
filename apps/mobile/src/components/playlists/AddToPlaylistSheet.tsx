import type { ItemReference } from '@linnet/core/context';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { Playlist } from '@linnet/core/playlists';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { useSettings } from '../../stores/useSettings';
import { sizes } from '../../theme/tokens';
import { describeItems, formatItemCounts } from '../items/itemLabels';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { SkeletonRow } from '../ui/SkeletonRows';
import { useOverlay } from '../ui/useOverlay';
import { PlaylistArtwork } from './PlaylistArtwork';
import { openNewPlaylistDialog } from './PlaylistNameDialog';

function AddToPlaylistSheet({ items }: { items: readonly ItemReference[] }): ReactNode {
  const { playlists } = useCore();
  const { close } = useOverlay();
  const query = {
    ...DEFAULT_LIST_QUERY,
    sortOrder: useSettings((settings) => settings.sortOrders.playlists),
  };
  const allPlaylists = useCoreQuery({
    key: ['allPlaylists', query],
    topics: ['playlists', 'tracks', 'stations'],
    load: async () =>
      playlists.listPlaylists(query, { offset: 0, limit: await playlists.countPlaylists(query) }),
  });

  function addToNewPlaylist(): void {
    close();
    openNewPlaylistDialog(items);
  }

  async function addToPlaylist(playlist: Playlist): Promise<void> {
    close();
    await playlists.addItems(playlist.id, items);
    showToast(`${describeItems(items)} added to “${playlist.name}”`);
  }

  return (
    <Sheet title="Add to playlist">
      <ListRow
        title="New playlist"
        leading={<IconTile icon={Plus} size={sizes.rowArtwork} />}
        onPress={addToNewPlaylist}
      />
      <QueryView query={allPlaylists} skeleton={<SkeletonRow />}>
        {(summaries) =>
          summaries
            .filter(({ smartRules }) => !smartRules)
            .map((playlist) => (
              <ListRow
                key={playlist.id}
                title={playlist.name}
                subtitle={formatItemCounts(playlist)}
                leading={<PlaylistArtwork playlist={playlist} size={sizes.rowArtwork} />}
                onPress={() => void addToPlaylist(playlist).catch(showErrorToast)}
              />
            ))
        }
      </QueryView>
    </Sheet>
  );
}

export function openAddToPlaylistSheet(items: readonly ItemReference[]): void {
  openOverlay(<AddToPlaylistSheet items={items} />);
}
