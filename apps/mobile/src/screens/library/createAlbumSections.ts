import type { AlbumDetail } from '@linnet/core/library';
import type { ListSection } from '../../components/lists/ListSectionHeader';

/** Returns a heading for each disc and each work, and a gap after a work that no heading follows. */
export function createAlbumSections({
  discs,
  works,
}: Pick<AlbumDetail, 'discs' | 'works'>): ListSection[] {
  const parts: ListSection[] = [
    ...(discs.length > 1 ? discs : []).map(({ discNo, startIndex }) => ({
      startIndex,
      title: `Disc ${discNo}`,
    })),
    ...works.map(({ title, startIndex }) => ({ startIndex, headline: title })),
    ...works.map(({ startIndex, trackCount }) => ({ startIndex: startIndex + trackCount })),
  ];
  const sections = new Map<number, ListSection>();
  for (const part of parts)
    sections.set(part.startIndex, { ...sections.get(part.startIndex), ...part });
  return [...sections.values()];
}
