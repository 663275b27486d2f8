import type { SourceEntry } from '@linnet/core/sources';
import { createSearchKey, filterBySearchText, splitSearchTerms } from '@linnet/core/text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { LIST_WINDOW_PROPS } from '../../../components/lists/listWindow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { NoSearchResults } from '../../../components/ui/NoSearchResults';
import { SearchField } from '../../../components/ui/SearchField';
import { useContentBottomPadding } from '../../../hooks/useContentBottomPadding';
import { formatCount } from '../../../messages/formatValues';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';
import { sizes, spacing } from '../../../theme/tokens';
import { DirectoryRow } from './DirectoryRow';
import { DiscActions } from './DiscActions';
import { LibraryPanel } from './LibraryPanel';
import type { RemoteDirectory, RemoteFile } from './RemoteDirectory';
import { RemoteFileRow } from './RemoteFileRow';

/** A shorter list is quicker to scroll than to search. */
const MIN_SEARCHABLE_ROW_COUNT = 25;

interface Row {
  entry: SourceEntry;
  /** Null for a subdirectory. */
  file: RemoteFile | null;
  searchKey: string;
}

function createRow(entry: SourceEntry, file: RemoteFile | null): Row {
  return { entry, file, searchKey: createSearchKey([entry.name]) };
}

interface DirectoryListProps {
  directory: RemoteDirectory;
}

export function DirectoryList({ directory }: DirectoryListProps): ReactNode {
  const { server, location, directories, trackFiles, unsupportedFiles } = directory;
  const { library } = useCore();
  const paddingBottom = useContentBottomPadding();
  const [searchText, setSearchText] = useState('');
  const { data: tracksByPath } = useCoreQuery({
    key: ['remoteTracks', server.id, location.path],
    topics: ['tracks'],
    load: () => library.getTracksByPath(server.id, location.path),
  });
  const rows = useMemo(
    () => [
      ...directories.map((entry) => createRow(entry, null)),
      ...trackFiles.map((file) => createRow(file.audio, file)),
    ],
    [directories, trackFiles],
  );
  const searchTerms = splitSearchTerms(searchText);
  const matchingRows = filterBySearchText(rows, searchText);

  if (rows.length === 0) {
    const message =
      unsupportedFiles.length === 0
        ? 'It contains no songs and no other folders.'
        : `It contains ${formatCount(unsupportedFiles.length, 'file')}, but nothing that Linnet can play.`;
    return <EmptyState icon={FolderOpen} title="No music in this folder" message={message} />;
  }
  return (
    <>
      {(rows.length >= MIN_SEARCHABLE_ROW_COUNT || searchText !== '') && (
        <View style={styles.search}>
          <SearchField label="Search this folder" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      {searchTerms.length === 0 && (
        <LibraryPanel directory={directory} tracksByPath={tracksByPath} />
      )}
      {searchTerms.length === 0 && directory.discs.length > 0 && (
        <DiscActions directory={directory} />
      )}
      {matchingRows.length === 0 ? (
        <NoSearchResults subject="songs or folders" searchText={searchText} />
      ) : (
        <FlatList
          {...LIST_WINDOW_PROPS}
          data={matchingRows}
          keyExtractor={({ entry }) => entry.path}
          getItemLayout={(_, index) => ({ index, length: sizes.row, offset: index * sizes.row })}
          renderItem={({ item: { entry, file } }) =>
            file ? (
              <RemoteFileRow
                directory={directory}
                file={file}
                tracks={tracksByPath?.get(entry.path) ?? []}
              />
            ) : (
              <DirectoryRow serverId={server.id} entry={entry} />
            )
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', marginHorizontal: spacing.page, marginBottom: spacing.xs },
});
