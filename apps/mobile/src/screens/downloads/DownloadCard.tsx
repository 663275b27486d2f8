import type { Core } from '@linnet/core';
import { createTrackReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import { getWaitReason, type ListedDownload, type WaitReason } from '@linnet/core/transfers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Artwork } from '../../components/Artwork';
import {
  requestDownloadDeletion,
  requestDownloadRestart,
} from '../../components/downloads/downloadActions';
import { useDownloadConditions } from '../../components/downloads/useDownloadConditions';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { RowPressable } from '../../components/ui/RowPressable';
import { Text } from '../../components/ui/Text';
import { formatBytes } from '../../messages/formatValues';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';

const WAIT_LABELS: Record<WaitReason, string> = {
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
    <View style={styles.progress}>
      <Text variant="caption" color="textSecondary" isTabular>
        {progress ? `${formatBytes(bytesDone)} / ${formatBytes(bytesTotal)}` : queuedLabel}
      </Text>
      <ProgressBar
        label={`Download of ${download.title}`}
        value={bytesDone}
        maxValue={bytesTotal}
        height={3}
      />
    </View>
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

export function DownloadCard({ download }: DownloadProps): ReactNode {
  const core = useCore();
  const { state, trackId } = download;
  const title = download.trackCount > 1 ? download.albumTitle : download.title;
  const scope = { trackIds: [trackId] };

  function cancelDownload(): void {
    core.downloads
      .cancelDownloads(scope)
      .then(() => showToast('Download cancelled'), showErrorToast);
  }

  const content = (
    <>
      <Artwork artworkPath={download.artworkPath} name={download.albumTitle} size={48} />
      <View style={styles.labels}>
        <Text variant="bodyMedium" numberOfLines={1}>
          {title}
        </Text>
        <Status download={download} />
      </View>
    </>
  );

  if (state === 'done') {
    return (
      <Card style={styles.card}>
        <RowPressable
          onPress={() => void playSingleSongsFrom(core, trackId).catch(showErrorToast)}
          style={styles.content}
        >
          {content}
        </RowPressable>
        <IconButton
          icon={Trash}
          size={18}
          color="textSecondary"
          label={`Delete ${title}`}
          onPress={() => requestDownloadDeletion(core, trackId)}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.content}>{content}</View>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  labels: { flex: 1, gap: 2 },
  progress: { gap: 6 },
});
