import type { Core } from '@linnet/core';
import type { CategoryKind } from '@linnet/core/library';
import type { Collection } from '../../components/collections/Collection';
import { joinDetails } from '../../components/items/itemLabels';
import { formatCount } from '../../messages/formatValues';
import { CategoryArtwork } from './CategoryArtwork';
import { CATEGORY_NOUNS } from './categoryKinds';
import type { ListedCategory } from './useCategoryRows';

export function createCategoryCollection(
  core: Core,
  kind: CategoryKind,
  category: ListedCategory,
): Collection {
  return {
    list: {
      title: category.name,
      itemCount: category.trackCount,
      loadItems: (range) => core[kind].listReferences(category.key, range, category.isOnDeviceOnly),
    },
    keepable: { type: kind === 'genres' ? 'genre' : 'composer', id: category.key },
    subtitle: joinDetails([CATEGORY_NOUNS[kind], formatCount(category.trackCount, 'song')]),
    backdropPath: category.artworkPath,
    renderArtwork: (size, borderRadius) => (
      <CategoryArtwork kind={kind} category={category} size={size} borderRadius={borderRadius} />
    ),
    extraActions: [],
  };
}
