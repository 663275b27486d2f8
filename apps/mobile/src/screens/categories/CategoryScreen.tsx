import type { LibraryItem } from '@linnet/core/items';
import type { CategoryDetail, CategoryKind } from '@linnet/core/library';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AlbumRail } from '../../components/collections/AlbumRail';
import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionQueryView } from '../../components/collections/CollectionQueryView';
import { CollectionTitleBar } from '../../components/collections/CollectionTitleBar';
import { SectionTitle } from '../../components/collections/SectionTitle';
import { CoverTheme } from '../../components/CoverTheme';
import { joinDetails } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { PagedList } from '../../components/lists/PagedList';
import { SkeletonRow } from '../../components/ui/SkeletonRows';
import { useScrollOffset } from '../../hooks/useScrollOffset';
import { formatCount, formatTotalDuration } from '../../messages/formatValues';
import type { RouteOf } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { radius } from '../../theme/tokens';
import { CATEGORY_ICONS, CATEGORY_NOUNS } from './categoryKinds';
import { createCategoryCollection } from './createCategoryCollection';

interface CategoryContentProps extends PagedCollection<CategoryDetail, LibraryItem | null> {
  kind: CategoryKind;
}

function CategoryContent({ kind, detail: category, rows }: CategoryContentProps): ReactNode {
  const collection = createCategoryCollection(useCore(), kind, category);
  const { scrollOffset, onScroll } = useScrollOffset();
  useSelectionSource(collection.list);

  const header = (
    <>
      <CollectionHero
        collection={collection}
        coverRadius={kind === 'composers' ? radius.pill : radius.xl}
        details={joinDetails([
          formatCount(category.albums.length, 'album'),
          formatCount(category.trackCount, 'song'),
          category.durationMs > 0 && formatTotalDuration(category.durationMs),
        ])}
      />
      <AlbumRail title="Albums" albums={category.albums} />
      <SectionTitle title="Songs" />
    </>
  );

  return (
    <CoverTheme artworkPath={category.artworkPath}>
      <CollectionTitleBar
        collection={collection}

        scrollOffset={scrollOffset}
      />
      <PagedList
        rows={rows}
        header={header}
        onScroll={onScroll}
        renderRow={(item, index) =>
          item ? <ListItemRow list={collection.list} index={index} item={item} /> : <SkeletonRow />
        }
      />
    </CoverTheme>
  );
}

/** A genre or a composer: its albums, then its songs. */
export function CategoryScreen(): ReactNode {
  const { kind, categoryKey } = useRoute<RouteOf<'Category'>>().params;
  const core = useCore();
  const query = usePagedCollection({
    key: ['category', kind, categoryKey],
    topics: ['tracks'],
    loadDetail: () => core[kind].getCategory(categoryKey),
    getRowCount: (category) => category.trackCount,
    loadRows: (range) => core[kind].listReferences(categoryKey, range).then(core.items.getItems),
  });

  return (
    <CollectionQueryView query={query} kind={CATEGORY_NOUNS[kind]} icon={CATEGORY_ICONS[kind]}>
      {(category) => <CategoryContent kind={kind} {...category} />}
    </CollectionQueryView>
  );
}
