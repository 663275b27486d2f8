import type { PlayableList } from '@linnet/core/items';
import type { PlaylistSummary, SmartRules } from '@linnet/core/playlists';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ListItemRow } from '../../../components/items/ListItemRow';
import { PagedList } from '../../../components/lists/PagedList';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryView } from '../../../components/ui/QueryView';
import { SkeletonRow, SkeletonRows } from '../../../components/ui/SkeletonRows';
import type { ScrollTracking } from '../../../hooks/useScrollOffset';
import { openScreen } from '../../../navigation/openScreen';
import { useCore } from '../../../stores/useCore';
import { usePagedRows } from '../../../stores/usePagedRows';
import { PLAYLIST_TOPICS } from '../../../stores/usePlaylist';
import { RuleSummary } from './RuleSummary';

interface SmartTrackListProps {
  playlist: PlaylistSummary;
  rules: SmartRules;
  list: PlayableList;
  hero: ReactNode;
  onScroll: ScrollTracking['onScroll'];
}

/** The rules of a smart playlist, and the songs that they choose now. */
export function SmartTrackList({
  playlist,
  rules,
  list,
  hero,
  onScroll,
}: SmartTrackListProps): ReactNode {
  const { items, playlists } = useCore();
  const songs = usePagedRows({
    key: ['smartSongs', rules],
    topics: PLAYLIST_TOPICS,
    countRows: async () => (await playlists.getMatchTotals(rules)).trackCount,
    loadRows: (range) => playlists.listMatches(rules, range).then(items.getItems),
  });
  const openEditor = (): void => openScreen('SmartPlaylistForm', { playlist });

  const header = (
    <>
      {hero}
      <RuleSummary rules={rules} onPress={openEditor} />
      {playlist.itemCount === 0 && (
        <EmptyState
          icon={Sparkles}
          title="No songs match yet"
          message="Songs appear here by themselves as soon as they fit the rules."
          isInline
        >
          <Button label="Edit rules" icon={Pencil} variant="filled" onPress={openEditor} />
        </EmptyState>
      )}
    </>
  );

  return (
    <QueryView
      query={songs}
      skeleton={
        <>
          {header}
          <SkeletonRows />
        </>
      }
    >
      {(rows) => (
        <PagedList
          rows={rows}
          header={header}
          renderRow={(item, index) =>
            item ? <ListItemRow list={list} index={index} item={item} /> : <SkeletonRow />
          }
          onScroll={onScroll}
        />
      )}
    </QueryView>
  );
}
