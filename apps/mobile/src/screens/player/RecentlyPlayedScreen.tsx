import { createPlayableList, type LibraryItem } from '@linnet/core/items';
import History from 'lucide-react-native/icons/history';
import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { getItemSubtitle, joinDetails } from '../../components/items/itemLabels';
import { ItemRow } from '../../components/items/ItemRow';
import { PlayButtons } from '../../components/items/PlayButtons';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { formatTimeAgo } from '../../messages/formatTimeAgo';
import { formatCount } from '../../messages/formatValues';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { BrowseSongsButton } from '../library/BrowseSongsButton';

const TITLE = 'Recently played';

/** `entryId` tells two plays of one item apart. */
type PlayedItem = LibraryItem & { entryId: number; playedAt: string };

/** The time comes first, so that a long artist name never cuts it off. */
function describePlay(item: PlayedItem): string {
  const timeAgo = formatTimeAgo(item.playedAt);
  return joinDetails([timeAgo.charAt(0).toUpperCase() + timeAgo.slice(1), getItemSubtitle(item)]);
}

function PlayedItemList({ items }: { items: PlayedItem[] }): ReactNode {
  const { playback } = useCore();
  const paddingBottom = useContentBottomPadding();
  const list = useMemo(() => createPlayableList(TITLE, items), [items]);
  useSelectionSource(list);

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(item.entryId)}
      ListHeaderComponent={<PlayButtons list={list} caption={formatCount(items.length, 'play')} />}
      renderItem={({ item, index }) => (
        <ItemRow
          item={item}
          subtitle={describePlay(item)}
          isSelectable
          onPlay={() => playback.playListFrom(list, index)}
        />
      )}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

export function RecentlyPlayedScreen(): ReactNode {
  const { playback } = useCore();
  const playedItems = useCoreQuery({
    key: ['recentlyPlayed'],
    topics: ['history', 'tracks', 'stations'],
    async load() {
      const plays = await playback.listRecentlyPlayed();
      return plays.map(({ id, playedAt, item }) => ({ ...item, entryId: id, playedAt }));
    },
  });

  return (
    <Screen title={TITLE}>
      <QueryView query={playedItems}>
        {(items) =>
          items.length > 0 ? (
            <PlayedItemList items={items} />
          ) : (
            <EmptyState
              icon={History}
              title="Nothing played yet"
              message="Songs and stations appear here after you’ve listened for 30 seconds."
            >
              <BrowseSongsButton />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
