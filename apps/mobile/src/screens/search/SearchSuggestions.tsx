import type { Category } from '@linnet/core/library';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { SectionTitle } from '../../components/collections/SectionTitle';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import type { PagedRows } from '../../stores/usePagedRows';
import { GenreGrid, SkeletonGenreGrid } from '../categories/GenreGrid';
import { useCategoryRows } from '../categories/useCategoryRows';
import { RecentSearches } from './RecentSearches';

/** Fills the Search screen while its field is empty. */
export function SearchSuggestions({
  onSearch,
}: {
  onSearch: (searchText: string) => void;
}): ReactNode {
  const genres = useCategoryRows('genres');
  const { data: searchTexts } = useCoreQuery({
    key: ['recentSearches'],
    topics: ['searches'],
    load: useCore().search.listRecentSearches,
  });

  function renderSuggestions(rows: PagedRows<Category>): ReactNode {
    if (rows.rowCount === 0 && searchTexts?.length === 0)
      return (
        <EmptyState
          icon={Search}
          title="Search everything"
          message="Find songs, albums, artists, playlists, genres, composers and stations."
        />
      );
    const header = (
      <>
        <RecentSearches searchTexts={searchTexts ?? []} onSearch={onSearch} />
        {rows.rowCount > 0 && <SectionTitle title="Browse by genre" />}
      </>
    );
    return <GenreGrid rows={rows} header={header} />;
  }

  return (
    <DeferredContent>
      <QueryView query={genres} skeleton={<SkeletonGenreGrid />}>
        {renderSuggestions}
      </QueryView>
    </DeferredContent>
  );
}
