import type { ItemCounts, LibraryItem } from '@linnet/core/items';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { UNFAVORITE } from '../../components/items/itemCommands';
import { formatItemCounts } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { PlayButtons } from '../../components/items/PlayButtons';
import { PagedList } from '../../components/lists/PagedList';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRow } from '../../components/ui/SkeletonRows';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { BrowseSongsButton } from './BrowseSongsButton';

function FavoriteList({
  detail: counts,
  rows,
}: PagedCollection<ItemCounts, LibraryItem | null>): ReactNode {
  const { items } = useCore();
  const list = {
    title: 'Favorites',
    itemCount: counts.itemCount,
    loadItems: items.listFavoriteReferences,
  };
  useSelectionSource(list, [UNFAVORITE]);
  return (
    <PagedList
      rows={rows}
      header={<PlayButtons list={list} caption={formatItemCounts(counts)} />}
      renderRow={(item, index) =>
        item ? <ListItemRow list={list} index={index} item={item} /> : <SkeletonRow />
      }
    />
  );
}

export function FavoritesScreen(): ReactNode {
  const { items } = useCore();
  const query = usePagedCollection({
    key: ['favorites'],
    topics: ['tracks', 'stations'],
    loadDetail: items.countFavorites,
    getRowCount: (counts) => counts.itemCount,
    loadRows: (range) => items.listFavoriteReferences(range).then(items.getItems),
  });
  return (
    <Screen title="Favorites">
      <QueryView query={query}>
        {(favorites) =>
          favorites?.detail.itemCount ? (
            <FavoriteList {...favorites} />
          ) : (
            <EmptyState
              icon={Heart}
              title="No favorites yet"
              message="Tap the heart while a song plays, or choose Favorite in its menu."
            >
              <BrowseSongsButton />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
