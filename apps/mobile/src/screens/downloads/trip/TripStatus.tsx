import { createPlayableList } from '@linnet/core/items';
import { getWaitReason, TRIP, type Trip } from '@linnet/core/transfers';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plane from 'lucide-react-native/icons/plane';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadAlbumItems } from '../../../components/collections/loadAlbumItems';
import { formatProgress } from '../../../components/downloads/formatProgress';
import { requestKeep, requestRelease } from '../../../components/downloads/keepActions';
import { useDownloadConditions } from '../../../components/downloads/useDownloadConditions';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { formatBytes } from '../../../messages/formatValues';
import { showErrorToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { spacing } from '../../../theme/tokens';
import { WAIT_LABELS } from '../DownloadCard';
import { PauseButton } from '../StorageSummary';
import { useDownloadSections } from '../useDownloadSections';
import { useKeepAwakeForDownloads } from '../useKeepAwakeForDownloads';
import { WaitNotices } from '../WaitNotices';

function describeTrip(trip: Trip, waitLabel: string | null): { title: string; message: string } {
  if (trip.isVerified)
    return {
      title: 'Ready for your trip',
      message: 'Every song is verified on this phone, and plays without a connection.',
    };
  if (trip.queuedCount === 0)
    return {
      title: 'Some songs are missing',
      message: 'They failed to download, or were cancelled or deleted.',
    };
  const remainder = `${formatBytes(trip.remainingBytes)} to go.`;
  return waitLabel === null
    ? {
        title: 'Packing your music',
        message: `${remainder} Stay on this screen, or play something, until it’s done.`,
      }
    : { title: waitLabel, message: remainder };
}

function TripButtons({ trip }: { trip: Trip }): ReactNode {
  const core = useCore();
  const buttonProps = { size: 'small', style: styles.button } as const;

  async function shuffleTrip(): Promise<void> {
    const items = await loadAlbumItems(
      core,
      trip.albums.map(({ id }) => id),
    );
    core.playback.playList(createPlayableList('Your trip', items), { isShuffled: true });
  }

  return (
    <View style={styles.buttons}>
      {trip.isVerified && (
        <Button
          {...buttonProps}
          label="Shuffle"
          icon={Shuffle}
          variant="filled"
          onPress={() => void shuffleTrip().catch(showErrorToast)}
        />
      )}
      {trip.queuedCount > 0 && <PauseButton />}
      {!trip.isVerified && trip.queuedCount === 0 && (
        <Button
          {...buttonProps}
          label="Download the rest"
          variant="filled"
          onPress={() => requestKeep(core, [TRIP])}
        />
      )}
      <Button
        {...buttonProps}
        label="Free the space"
        variant="destructive"
        onPress={() => requestRelease(core, TRIP)}
      />
    </View>
  );
}

export function TripStatus({ trip }: { trip: Trip }): ReactNode {
  const conditions = useDownloadConditions();
  const queuedDownloads = useDownloadSections().query.data?.active ?? [];
  const waitReason = queuedDownloads[0] && getWaitReason(queuedDownloads[0], conditions);
  const { title, message } = describeTrip(trip, waitReason ? WAIT_LABELS[waitReason] : null);
  const isQueued = trip.queuedCount > 0;
  useKeepAwakeForDownloads(queuedDownloads);
  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        <View style={styles.status}>
          <IconTile icon={trip.isVerified ? CircleCheck : Plane} size={52} isRound />
          <View style={styles.labels}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="secondary" color="textSecondary" isTabular>
              {formatProgress(trip)}
            </Text>
          </View>
        </View>
        {!trip.isVerified && (
          <ProgressBar
            label="Download of your trip"
            value={trip.downloadedCount}
            maxValue={trip.trackCount}
          />
        )}
        <Text color="textSecondary">{message}</Text>
        <TripButtons trip={trip} />
      </Card>
      {isQueued && <WaitNotices downloads={queuedDownloads} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  card: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
  labels: { flex: 1, gap: 2 },
});
