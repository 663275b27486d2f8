import type {
  DirectoryChild,
  DirectoryDetail,
  DirectoryLocation,
  DirectorySource,
  DirectorySummary,
} from '@linnet/core/library';
import { createDirectoryPlayableList, playDirectory } from '@linnet/core/playback';
import { getFileName } from '@linnet/core/text';
import { useRoute } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CollectionButtons } from '../../components/collections/CollectionButtons';
import { openCollectionMenu } from '../../components/collections/CollectionMenu';
import { DownloadMark } from '../../components/downloads/DownloadMark';
import { KeepButton } from '../../components/downloads/KeepButton';
import { PagedList } from '../../components/lists/PagedList';
import { RemovedState } from '../../components/RemovedState';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { MenuButton } from '../../components/ui/MenuButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import type { RouteOf } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useIsScanningRoot } from '../../stores/useIsScanning';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { useScanPriority } from '../../stores/useScanPriority';
import { spacing } from '../../theme/tokens';
import { createDirectoryCollection, createDirectoryList } from './createDirectoryCollection';
import { createRootActions } from './createRootActions';
import { DirectoryArtwork } from './DirectoryArtwork';
import { DirectoryBreadcrumb } from './DirectoryBreadcrumb';
import { DirectoryEntryRow } from './DirectoryEntryRow';
import { SkeletonDirectory } from './SkeletonDirectory';

function SubdirectoryRow({
  directory,
}: {
  directory: DirectorySummary & DirectorySource;
}): ReactNode {
  const core = useCore();
  const { sourceId, path, artworkPath } = directory;
  const collection = createDirectoryCollection(core, directory);
  const { title } = collection.list;

  return (
    <ListRow
      title={title}
      subtitle={collection.subtitle}
      leading={<DirectoryArtwork artworkPath={artworkPath} icon={Folder} />}
      trailing={<DownloadMark collection={collection.keepable} />}
      buttons={<MenuButton name={title} onPress={() => openCollectionMenu(core, collection)} />}
      onPress={() => openScreen('Directory', { sourceId, path })}
    />
  );
}

function EmptyDirectoryState({ location }: { location: DirectoryLocation }): ReactNode {
  const [rescanAction] = createRootActions(useCore(), location);
  const isScanning = useIsScanningRoot((root) => root.sourceId === location.sourceId);
  if (isScanning) return <SkeletonRows />;
  return (
    <EmptyState
      icon={FolderOpen}
      title="No songs here"
      message="Put music into this folder, and it appears after the next scan."
    >
      {rescanAction && <Button {...rescanAction} variant="filled" />}
    </EmptyState>
  );
}

function UnreadFilesNote({ directory }: { directory: DirectorySummary }): ReactNode {
  const isScanning = useIsScanningRoot((root) => root.sourceId === directory.sourceId);
  const countLabel = formatCount(directory.unreadCount, 'song');
  return (
    <Text variant="secondary" color="textSecondary" isTabular style={styles.note}>
      {isScanning
        ? `Ready to play. Still reading the details of ${countLabel}.`
        : `The next scan reads the details of ${countLabel}.`}
    </Text>
  );
}

function DirectoryContent({
  detail: directory,
  rows,
}: PagedCollection<DirectoryDetail, DirectoryChild>): ReactNode {
  const core = useCore();
  const collection = createDirectoryCollection(core, directory, createRootActions(core, directory));
  const list = createDirectoryList(directory);
  // The list starts with the directory's own entries, which are the ones that have a row here.
  const ownList = {
    ...list,
    trackCount: directory.ownTrackCount,
    unreadCount: directory.ownUnreadCount,
  };
  useSelectionSource(createDirectoryPlayableList(core, ownList));

  function playAll(options: { isShuffled: boolean }): void {
    playDirectory(core, list, options).catch(showErrorToast);
  }

  function renderChild(child: DirectoryChild, index: number): ReactNode {
    if (child.childType === 'directory')
      return <SubdirectoryRow directory={{ ...directory, ...child.directory }} />;
    return (
      <DirectoryEntryRow list={ownList} index={index - directory.subdirectoryCount} child={child} />
    );
  }

  return (
    <Screen
      title={collection.list.title}
      actions={
        <>
          <KeepButton collection={collection.keepable} name={collection.list.title} />
          <IconButton
            icon={Ellipsis}
            label="More options"
            onPress={() => openCollectionMenu(core, collection)}
          />
        </>
      }
    >
      <DirectoryBreadcrumb directory={directory} />
      {rows.rowCount > 0 ? (
        <PagedList
          rows={rows}
          header={
            <View style={styles.buttons}>
              <CollectionButtons list={collection.list} onPlay={playAll} />
              {directory.unreadCount > 0 && <UnreadFilesNote directory={directory} />}
            </View>
          }
          renderRow={renderChild}
        />
      ) : (
        <EmptyDirectoryState location={directory} />
      )}
    </Screen>
  );
}

export function DirectoryScreen(): ReactNode {
  const location = useRoute<RouteOf<'Directory'>>().params;
  const { directories } = useCore();
  useScanPriority(location);
  const query = usePagedCollection({
    key: ['directory', location],
    topics: ['tracks'],
    loadDetail: () => directories.getDirectory(location),
    getRowCount: (directory) => directory.subdirectoryCount + directory.ownTrackCount,
    loadRows: (range) => directories.listChildren(location, range),
  });

  if (query.isSuccess && query.data !== null) return <DirectoryContent {...query.data} />;
  return (
    <Screen title={getFileName(location.path) || 'Folder'}>
      <QueryView query={query} skeleton={<SkeletonDirectory />}>
        {() => <RemovedState kind="Folder" icon={Folder} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingBottom: spacing.sm },
  note: { paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
