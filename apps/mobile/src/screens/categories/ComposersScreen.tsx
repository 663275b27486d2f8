import type { ReactNode } from 'react';
import { openCollectionMenu } from '../../components/collections/CollectionMenu';
import { DownloadMark } from '../../components/downloads/DownloadMark';
import { PagedList } from '../../components/lists/PagedList';
import { ListRow } from '../../components/ui/ListRow';
import { MenuButton } from '../../components/ui/MenuButton';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { formatCount } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { sizes } from '../../theme/tokens';
import { CategoryArtwork } from './CategoryArtwork';
import { CategoryListScreen } from './CategoryListScreen';
import { createCategoryCollection } from './createCategoryCollection';
import type { ListedCategory } from './useCategoryRows';

function ComposerRow({ composer }: { composer: ListedCategory }): ReactNode {
  const core = useCore();
  const collection = createCategoryCollection(core, 'composers', composer);
  return (
    <ListRow
      title={composer.name}
      subtitle={formatCount(composer.trackCount, 'song')}
      leading={<CategoryArtwork kind="composers" category={composer} size={sizes.rowArtwork} />}
      trailing={<DownloadMark collection={collection.keepable} />}
      buttons={
        <MenuButton name={composer.name} onPress={() => openCollectionMenu(core, collection)} />
      }
      onPress={() => openScreen('Category', { kind: 'composers', categoryKey: composer.key })}
    />
  );
}

export function ComposersScreen(): ReactNode {
  return (
    <CategoryListScreen
      kind="composers"
      title="Composers"
      emptyMessage="Songs appear here when their files name a composer."
      skeleton={<SkeletonRows isRound />}
    >
      {(rows) => (
        <PagedList rows={rows} renderRow={(composer) => <ComposerRow composer={composer} />} />
      )}
    </CategoryListScreen>
  );
}
