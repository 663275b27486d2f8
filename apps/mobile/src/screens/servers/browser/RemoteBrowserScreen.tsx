import type { SourceLocation, WebDavServer } from '@linnet/core/sources';
import { useRoute } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import type { RouteOf } from '../../../navigation/routes';
import { useCore } from '../../../stores/useCore';
import { useScanPriority } from '../../../stores/useScanPriority';
import { usePalette } from '../../../theme/ThemeContext';
import { sizes } from '../../../theme/tokens';
import { RemovedServerScreen } from '../RemovedServerScreen';
import { useServerCondition } from '../serverCondition';
import { getDirectoryTitle } from '../serverLabels';
import { useServer } from '../useServer';
import { DirectoryList } from './DirectoryList';
import { RemoteBreadcrumb } from './RemoteBreadcrumb';
import type { RemoteDirectory } from './RemoteDirectory';
import { downloadFiles } from './remoteFileActions';
import { ServerProblemState } from './ServerProblemState';

function DownloadAllButton({ directory }: { directory: RemoteDirectory }): ReactNode {
  const core = useCore();
  const palette = usePalette();
  const { mutate, isPending } = useMutation({
    mutationFn: () => downloadFiles(core, directory, directory.trackFiles),
  });
  if (isPending)
    return (
      <ActivityIndicator
        aria-label="Preparing downloads"
        color={palette.accentText}
        style={styles.spinner}
      />
    );
  return <IconButton icon={Download} label="Download all songs" onPress={mutate} />;
}

interface RemoteBrowserProps {
  server: WebDavServer;
  location: SourceLocation;
}

function RemoteBrowser({ server, location }: RemoteBrowserProps): ReactNode {
  const { remoteBrowser } = useCore();
  const { problem } = useServerCondition(server);
  const isAvailable = problem === null;
  useScanPriority({ sourceId: server.id, path: location.path });
  const listing = useQuery({
    queryKey: ['remoteDirectory', server.id, location],
    queryFn: () => remoteBrowser.listDirectory(server.id, location),
    refetchOnWindowFocus: false,
    structuralSharing: false,
  });
  const { data: contents, refetch } = listing;

  useEffect(() => {
    if (isAvailable) void refetch({ cancelRefetch: false });
  }, [isAvailable, refetch]);

  const actions = isAvailable && contents && (
    <>
      {contents.trackFiles.length > 0 && (
        <DownloadAllButton directory={{ ...contents, server, location }} />
      )}
      <IconButton
        icon={RefreshCw}
        size={20}
        label="Refresh"
        isDisabled={listing.isFetching}
        onPress={() => void refetch()}
      />
    </>
  );

  return (
    <Screen title={getDirectoryTitle(server, location.path)} actions={actions}>
      <RemoteBreadcrumb server={server} location={location} />
      {problem && !listing.isPending ? (
        <ServerProblemState server={server} problem={problem} listingError={listing.error} />
      ) : (
        <QueryView query={listing}>
          {(loadedContents) => (
            <DirectoryList directory={{ ...loadedContents, server, location }} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

export function RemoteBrowserScreen(): ReactNode {
  const { serverId, ...location } = useRoute<RouteOf<'RemoteBrowser'>>().params;
  const server = useServer(serverId);
  return server ? <RemoteBrowser server={server} location={location} /> : <RemovedServerScreen />;
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
