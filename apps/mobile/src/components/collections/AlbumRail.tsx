import type { Album } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { AlbumCell } from './AlbumCell';
import { CoverRail } from './CoverRail';

/** Leaves part of the next cover visible on every phone, which shows that the list scrolls. */
export const RAIL_COVER_SIZE = 132;

interface AlbumRailProps {
  title: string;
  albums: Album[];
  /** Defaults to the album's artist. */
  getSubtitle?: (album: Album) => string | undefined;
  onSeeAll?: () => void;
}

export function AlbumRail({
  title,
  albums,
  getSubtitle = (album) => album.albumArtist,
  onSeeAll,
}: AlbumRailProps): ReactNode {
  return (
    <CoverRail
      title={title}
      rows={albums}
      onSeeAll={onSeeAll}
      getKey={(album) => album.id}
      renderCell={(album) => (
        <AlbumCell album={album} size={RAIL_COVER_SIZE} subtitle={getSubtitle(album)} />
      )}
    />
  );
}
