import type { Category, CategoryKind } from '@linnet/core/library';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCore } from '../../stores/useCore';
import { usePagedRows, type PagedRows } from '../../stores/usePagedRows';

export interface ListedCategory extends Category {
  /** Whether `trackCount` and the category's commands are limited to the tracks on this phone. */
  isOnDeviceOnly?: boolean;
}

export function useCategoryRows(
  kind: CategoryKind,
  searchText = '',
  isOnDeviceOnly = false,
): UseQueryResult<PagedRows<ListedCategory>> {
  const service = useCore()[kind];
  return usePagedRows<ListedCategory>({
    key: [kind, searchText, isOnDeviceOnly],
    topics: ['tracks'],
    countRows: () => service.countCategories(searchText, isOnDeviceOnly),
    async loadRows(range) {
      const categories = await service.listCategories(searchText, range, isOnDeviceOnly);
      return categories.map((category) => ({ ...category, isOnDeviceOnly }));
    },
  });
}
