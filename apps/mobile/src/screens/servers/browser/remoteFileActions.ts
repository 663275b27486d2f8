import type { Core } from '@linnet/core';
import { createTrackReference } from '@linnet/core/context';
import type { TrackSummary } from '@linnet/core/library';
import { playRemoteFiles } from '@linnet/core/playback';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {
  requestDownload,
  requestDownloadDeletion,
} from '../../../components/downloads/downloadActions';
import { ITEM_COMMANDS } from '../../../components/items/itemCommands';
import type { SheetAction } from '../../../components/ui/ActionSheet';
import { requestConfirmation } from '../../../components/ui/requestConfirmation';
import { formatBytes, formatCount } from '../../../messages/formatValues';
import { showErrorToast, showToast } from '../../../stores/toasts';
import { getDirectoryTitle } from '../serverLabels';
import type { RemoteDirectory, RemoteFile } from './RemoteDirectory';

/** More than an album holds. */
const MAX_UNCONFIRMED_DOWNLOAD_COUNT = 50;

export function streamFile(
  core: Core,
  { server, location, trackFiles }: RemoteDirectory,
  file: RemoteFile,
): Promise<void> {
  const title = getDirectoryTitle(server, location.path);
  const list = { serverId: server.id, directoryPath: location.path, title, trackFiles };
  return playRemoteFiles(core, list, trackFiles.indexOf(file));
}

function resolveTrackIds(
  { remoteBrowser }: Core,
  { server, location }: RemoteDirectory,
  selection: { trackFiles: RemoteFile[]; isInLibrary: boolean },
): Promise<string[]> {
  return remoteBrowser.resolveTrackIds(server.id, { ...selection, directoryPath: location.path });
}

function confirmLargeDownload(trackFiles: RemoteFile[]): Promise<boolean> {
  const totalBytes = trackFiles.reduce((sum, { audio }) => sum + audio.size, 0);
  return requestConfirmation({
    title: `Download ${formatCount(trackFiles.length, 'song')}?`,
    message: `They will use ${formatBytes(totalBytes)} on this phone.`,
    confirmLabel: 'Download',
  });
}

/** Queueing a download is what adds a file to the library, so a declined one adds nothing. */
export async function downloadFiles(
  core: Core,
  directory: RemoteDirectory,
  trackFiles: RemoteFile[],
): Promise<void> {
  if (
    trackFiles.length > MAX_UNCONFIRMED_DOWNLOAD_COUNT &&
    !(await confirmLargeDownload(trackFiles))
  )
    return;
  requestDownload(core, await resolveTrackIds(core, directory, { trackFiles, isInLibrary: false }));
}

/** `track` is undefined until the file's tags have been read. */
export function getFileActions(
  core: Core,
  directory: RemoteDirectory,
  file: RemoteFile,
  track: TrackSummary | undefined,
): SheetAction[] {
  function runWithTrack(isInLibrary: boolean, onResolved: (trackIds: string[]) => void): void {
    resolveTrackIds(core, directory, { trackFiles: [file], isInLibrary }).then(
      onResolved,
      showErrorToast,
    );
  }

  const queueActions = ITEM_COMMANDS.map(({ icon, label, run }) => ({
    icon,
    label,
    onPress: () => runWithTrack(false, (trackIds) => run(core, trackIds.map(createTrackReference))),
  }));
  const libraryAction = {
    icon: Plus,
    label: 'Add to library',
    onPress: () =>
      runWithTrack(true, ({ length }) =>
        showToast(`${formatCount(length, 'song')} added to your library`),
      ),
  };
  const downloadAction = track?.localCopyPath
    ? {
        icon: Trash,
        label: 'Delete download',
        isDestructive: true,
        onPress: () => requestDownloadDeletion(core, track.id),
      }
    : {
        icon: Download,
        label: 'Download',
        onPress: () => void downloadFiles(core, directory, [file]).catch(showErrorToast),
      };
  return [...queueActions, ...(track?.isInLibrary ? [] : [libraryAction]), downloadAction];
}
