import type { PlayableList } from '@linnet/core/items';
import type { KeepableCollection } from '@linnet/core/transfers';
import type { ReactNode } from 'react';
import type { SheetAction } from '../ui/ActionSheet';

export interface CollectionFavorite {
  isFavorite: boolean;
  setFavorite: (isFavorite: boolean) => Promise<void>;
}

/** What the hero, title bar and menu need to know about an album, artist or playlist. */
export interface Collection {
  list: PlayableList;
  /** What Keep on this phone applies to. */
  keepable: KeepableCollection;
  /** Shown below the title in the menu. */
  subtitle: string;
  /** The image to blur behind the hero. */
  backdropPath: string | null;
  renderArtwork: (size: number, borderRadius: number) => ReactNode;
  /** Set for a collection that can be a favorite. */
  favorite?: CollectionFavorite;
  /** Added to the menu. */
  extraActions: SheetAction[];
}
