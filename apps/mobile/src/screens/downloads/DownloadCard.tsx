import type { Core } from '@linnet/core';
import { createTrackReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import { getWaitReason, type ListedDownload, type WaitReason } from '@linnet/core/transfers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Artwork } from '../../components/Artwork';
import {
  requestDownloadDeletion,
  requestDownloadRestart,
} from '../../components/downloads/downloadActions';
import { useDownloadConditions } from '../../components/downloads/useDownloadConditions';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { formatBytes } from '../../messages/formatValues';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { CARD_ARTWORK_SIZE, DownloadCardFrame } from './DownloadCardFrame';

export const WAIT_LABELS: Record<WaitReason, string> = {
  premium: 'Waiting for Premium',
  network: 'Waiting for a network',
  wifi: 'Waiting for Wi-Fi',
  paused: 'Paused',
  unreachable: 'Waiting for the server',
  auth_failed: 'Waiting for you to sign in',
  cert_changed: 'Waiting for a certificate review',
};

interface DownloadProps {
  download: ListedDownload;
}

function ActiveStatus({ download }: DownloadProps): ReactNode {
  const { downloads } = useCore();
  const progress = useStore(downloads.progressStore, (state) => state.get(download.id));
  const waitReason = getWaitReason(download, useDownloadConditions());
  const bytesDone = progress?.bytesDone ?? download.bytesDone;
  const bytesTotal = progress?.bytesTotal ?? download.bytesTotal ?? 0;
  const queuedLabel = waitReason ? WAIT_LABELS[waitReason] : `Queued · ${formatBytes(bytesTotal)}`;

  return (
    <>
      <Text variant="caption" color="textSecondary" isTabular={Boolean(progress)}>
        {progress ? `${formatBytes(bytesDone)} / ${formatBytes(bytesTotal)}` : queuedLabel}
      </Text>
      <ProgressBar
        label={`Download of ${download.title}`}
        value={bytesDone}
        maxValue={bytesTotal}
        height={3}
      />
    </>
  );
}

function Status({ download }: DownloadProps): ReactNode {
  const { state, error, artist, bytesDone } = download;
  if (state === 'failed')
    return (
      <Text variant="caption" color="errorText">
        {getErrorMessage(error ?? 'unexpected')}
      </Text>
    );
  if (state !== 'done') return <ActiveStatus download={download} />;
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
    >{`${formatBytes(download.bytesTotal ?? bytesDone)} · ${artist}`}</Text>
  );
}

async function playSingleSongsFrom({ downloads, playback }: Core, trackId: string): Promise<void> {
  const trackIds = await downloads.listTrackIds('single');
  const list = createPlayableList('Downloads', trackIds.map(createTrackReference));
  playback.playListFrom(list, trackIds.indexOf(trackId));
}

/** The image of a CUE sheet is one download, named after its album. */
function getDownloadTitle({ title, albumTitle, trackCount }: ListedDownload): string {
  return trackCount > 1 ? albumTitle : title;
}

function Buttons({ download }: DownloadProps): ReactNode {
  const core = useCore();
  const { state, trackId } = download;
  const title = getDownloadTitle(download);
  const scope = { trackIds: [trackId] };

  function cancelDownload(): void {
    core.downloads
      .cancelDownloads(scope)
      .then(() => showToast('Download cancelled'), showErrorToast);
  }

  if (state === 'done')
    return (
      <IconButton
        icon={Trash}
        size={18}
        color="textSecondary"
        label={`Delete ${title}`}
        onPress={() => requestDownloadDeletion(core, trackId)}
      />
    );
  return (
    <>
      {state === 'failed' && (
        <IconButton
          icon={RotateCw}
          size={18}
          color="accentText"
          label={`Retry ${title}`}
          onPress={() => requestDownloadRestart(core, scope)}
        />
      )}
      <IconButton
        icon={X}
        size={20}
        color="textSecondary"
        label={`Cancel ${title}`}
        onPress={cancelDownload}
      />
    </>
  );
}

export function DownloadCard({ download }: DownloadProps): ReactNode {
  const core = useCore();
  const { albumTitle, artworkPath, state, trackId } = download;
  const playTrack = (): void => void playSingleSongsFrom(core, trackId).catch(showErrorToast);
  return (
    <DownloadCardFrame
      title={getDownloadTitle(download)}
      artwork={<Artwork artworkPath={artworkPath} name={albumTitle} size={CARD_ARTWORK_SIZE} />}
      status={<Status download={download} />}
      buttons={<Buttons download={download} />}
      onPress={state === 'done' ? playTrack : undefined}
    />
  );
}
