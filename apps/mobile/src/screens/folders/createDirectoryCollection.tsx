import type { Core } from '@linnet/core';
import type { DirectorySource, DirectorySummary } from '@linnet/core/library';
import Folder from 'lucide-react-native/icons/folder';
import type { Collection } from '../../components/collections/Collection';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { formatCount } from '../../messages/formatValues';
import { DirectoryArtwork } from './DirectoryArtwork';
import { getDirectoryName } from './directoryLabels';

export function createDirectoryCollection(
  { directories }: Core,
  directory: DirectorySummary & DirectorySource,
  extraActions: SheetAction[] = [],
): Collection {
  const { sourceId, path, trackCount, artworkPath } = directory;
  return {
    list: {
      title: getDirectoryName(directory, path),
      itemCount: trackCount,
      loadItems: (range) => directories.listReferences(directory, range),
    },
    keepable: { type: 'directory', sourceId, path },
    subtitle: formatCount(trackCount, 'song'),
    backdropPath: artworkPath,
    renderArtwork: () => <DirectoryArtwork artworkPath={artworkPath} icon={Folder} />,
    extraActions,
  };
}
