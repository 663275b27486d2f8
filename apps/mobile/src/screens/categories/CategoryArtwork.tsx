import type { Category, CategoryKind } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { Artwork } from '../../components/Artwork';
import { radius } from '../../theme/tokens';
import { CATEGORY_ICONS } from './categoryKinds';

interface CategoryArtworkProps {
  kind: CategoryKind;
  category: Category;
  size: number;
  /** A composer is always round, like an artist. */
  borderRadius?: number;
}

export function CategoryArtwork({
  kind,
  category,
  size,
  borderRadius,
}: CategoryArtworkProps): ReactNode {
  return (
    <Artwork
      artworkPath={category.artworkPath}
      name={category.name}
      size={size}
      borderRadius={kind === 'composers' ? radius.pill : borderRadius}
      placeholderIcon={CATEGORY_ICONS[kind]}
    />
  );
}
