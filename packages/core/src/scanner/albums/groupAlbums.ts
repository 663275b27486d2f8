import { VARIOUS_ARTISTS, type AlbumEdition, type AlbumPart } from '../../library';

interface EditionDraft {
  edition: AlbumEdition;
  trackPositions: Set<string>;
}

function createDraft(part: AlbumPart, editionIndex: number): EditionDraft {
  const { albumKey, title, year, addedAt } = part;
  const albumArtist =
    part.albumArtistTag ?? (part.hasVariousArtists ? VARIOUS_ARTISTS : part.artist);
  return {
    edition: { albumKey, editionIndex, title, albumArtist, year, addedAt, albumDirectories: [] },
    trackPositions: new Set(),
  };
}

/** Joins the directories of each album key into one edition, unless their track numbers collide. */
export function groupAlbums(parts: readonly AlbumPart[]): AlbumEdition[] {
  const draftsByAlbumKey = new Map<string, EditionDraft[]>();
  for (const part of parts) {
    const drafts = draftsByAlbumKey.get(part.albumKey) ?? [];
    let draft = drafts.find(
      ({ trackPositions }) => !part.trackPositions.some((position) => trackPositions.has(position)),
    );
    if (!draft) {
      draft = createDraft(part, drafts.length);
      draftsByAlbumKey.set(part.albumKey, [...drafts, draft]);
    }
    draft.edition.albumDirectories.push(part.albumDirectory);
    draft.edition.year ??= part.year;
    for (const position of part.trackPositions) draft.trackPositions.add(position);
  }
  return [...draftsByAlbumKey.values()].flat().map((draft) => draft.edition);
}
