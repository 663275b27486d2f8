import type { ReactNode } from 'react';
import { CategoryListScreen } from './CategoryListScreen';
import { GenreGrid, SkeletonGenreGrid } from './GenreGrid';

export function GenresScreen(): ReactNode {
  return (
    <CategoryListScreen
      kind="genres"
      title="Genres"
      emptyMessage="Songs appear here when their files name a genre."
      skeleton={<SkeletonGenreGrid />}
    >
      {(rows) => <GenreGrid rows={rows} />}
    </CategoryListScreen>
  );
}
