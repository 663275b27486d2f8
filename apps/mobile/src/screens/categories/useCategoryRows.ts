import type { Category, CategoryKind } from '@linnet/core/library';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCore } from '../../stores/useCore';
import { usePagedRows, type PagedRows } from '../../stores/usePagedRows';

export function useCategoryRows(
  kind: CategoryKind,
  searchText = '',
): UseQueryResult<PagedRows<Category>> {
  const categories = useCore()[kind];
  return usePagedRows({
    key: [kind, searchText],
    topics: ['tracks'],
    countRows: () => categories.countCategories(searchText),
    loadRows: (range) => categories.listCategories(searchText, range),
  });
}
