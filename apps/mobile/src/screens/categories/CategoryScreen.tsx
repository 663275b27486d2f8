import type { LibraryItem } from '@linnet/core/items';
import { countListedTracks, type CategoryDetail, type CategoryKind } from '@linnet/core/library';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AlbumRail } from '../../components/collections/AlbumRail';
import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionQueryView } from '../../components/collections/CollectionQueryView';
import { CollectionTitleBar } from '../../components/collections/CollectionTitleBar';
import { SectionTitle } from '../../components/collections/SectionTitle';
import { joinDetails } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { PagedList } from '../../components/lists/PagedList';
import { SkeletonRow } from '../../components/ui/SkeletonRows';
import { useScrollOffset } from '../../hooks/useScrollOffset';
import { formatCount, formatTotalDuration } from '../../messages/formatValues';
import type { RouteOf } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { useLocationFilterStore } from '../../stores/useLibraryTab';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { radius } from '../../theme/tokens';
import { OnDeviceSummary } from '../library/OnDeviceSummary';
import { CATEGORY_ICONS, CATEGORY_NOUNS } from './categoryKinds';
import { createCategoryCollection } from './createCategoryCollection';

interface CategoryContentProps extends PagedCollection<CategoryDetail, LibraryItem | null> {
  kind: CategoryKind;
}

function CategoryContent({ kind, detail: category, rows }: CategoryContentProps): ReactNode {
  const { isOnDeviceOnly } = useLocationFilterStore();
  const collection = createCategoryCollection(useCore(), kind, {
    ...category,
    trackCount: countListedTracks(category, isOnDeviceOnly),
    isOnDeviceOnly,
  });
  const { scrollOffset, onScroll } = useScrollOffset();
  useSelectionSource(collection.list);

  const header = (
    <>
      <CollectionHero
        collection={collection}
        coverRadius={kind === 'composers' ? radius.pill : radius.xl}
        details={joinDetails([
          formatCount(category.albumCount, 'album'),
          formatCount(category.trackCount, 'song'),
          category.durationMs > 0 && formatTotalDuration(category.durationMs),
        ])}
      />
      <OnDeviceSummary totals={category} />
      <AlbumRail title="Albums" albums={category.albums} />
      {rows.rowCount > 0 && <SectionTitle title="Songs" />}
    </>
  );

  return (
    <>
      <CollectionTitleBar collection={collection} scrollOffset={scrollOffset} />
      <PagedList
        rows={rows}
        header={header}
        onScroll={onScroll}
        renderRow={(item, index) =>
          item ? <ListItemRow list={collection.list} index={index} item={item} /> : <SkeletonRow />
        }
      />
    </>
  );
}

/** A genre or a composer: its albums, then its songs. */
export function CategoryScreen(): ReactNode {
  const { kind, categoryKey } = useRoute<RouteOf<'Category'>>().params;
  const core = useCore();
  const { isOnDeviceOnly } = useLocationFilterStore();
  const query = usePagedCollection({
    key: ['category', kind, categoryKey, isOnDeviceOnly],
    topics: ['tracks'],
    loadDetail: () => core[kind].getCategory(categoryKey, isOnDeviceOnly),
    getRowCount: (category) => countListedTracks(category, isOnDeviceOnly),
    loadRows: (range) =>
      core[kind].listReferences(categoryKey, range, isOnDeviceOnly).then(core.items.getItems),
  });

  return (
    <CollectionQueryView
      query={query}
      getArtworkPath={({ detail }) => detail.artworkPath}
      kind={CATEGORY_NOUNS[kind]}
      icon={CATEGORY_ICONS[kind]}
    >
      {(category) => <CategoryContent kind={kind} {...category} />}
    </CollectionQueryView>
  );
}
