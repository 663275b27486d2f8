import type { Core } from '@linnet/core';
import type { DirectorySource, DirectorySummary } from '@linnet/core/library';
import { createDirectoryPlayableList, type DirectoryList } from '@linnet/core/playback';
import Folder from 'lucide-react-native/icons/folder';
import type { Collection } from '../../components/collections/Collection';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { formatCount } from '../../messages/formatValues';
import { DirectoryArtwork } from './DirectoryArtwork';
import { getDirectoryName } from './directoryLabels';

export function createDirectoryList(directory: DirectorySummary & DirectorySource): DirectoryList {
  return { ...directory, title: getDirectoryName(directory, directory.path) };
}

export function createDirectoryCollection(
  core: Core,
  directory: DirectorySummary & DirectorySource,
  extraActions: SheetAction[] = [],
): Collection {
  const { sourceId, path, trackCount, artworkPath } = directory;
  return {
    list: createDirectoryPlayableList(core, createDirectoryList(directory)),
    keepable: { type: 'directory', sourceId, path },
    subtitle: formatCount(trackCount, 'song'),
    backdropPath: artworkPath,
    renderArtwork: () => <DirectoryArtwork artworkPath={artworkPath} icon={Folder} />,
    extraActions,
  };
}
