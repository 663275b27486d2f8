import { getWaitReason, TRIP, type Trip } from '@linnet/core/transfers';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Artwork } from '../../../components/Artwork';
import { DownloadMark } from '../../../components/downloads/DownloadMark';
import { formatProgress } from '../../../components/downloads/formatProgress';
import { requestKeep, requestRelease } from '../../../components/downloads/keepActions';
import { useDownloadConditions } from '../../../components/downloads/useDownloadConditions';
import { useTrip } from '../../../components/downloads/useTrip';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useContentBottomPadding } from '../../../hooks/useContentBottomPadding';
import { formatBytes } from '../../../messages/formatValues';
import { openScreen } from '../../../navigation/openScreen';
import { useCore } from '../../../stores/useCore';
import { sizes, spacing } from '../../../theme/tokens';
import { WAIT_LABELS } from '../DownloadCard';
import { PauseButton } from '../StorageSummary';
import { useDownloadSections } from '../useDownloadSections';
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

function TripStatus({ trip }: { trip: Trip }): ReactNode {
  const core = useCore();
  const conditions = useDownloadConditions();
  const queuedDownloads = useDownloadSections().query.data?.active ?? [];
  const waitReason = queuedDownloads[0] && getWaitReason(queuedDownloads[0], conditions);
  const { title, message } = describeTrip(trip, waitReason ? WAIT_LABELS[waitReason] : null);
  const isQueued = trip.queuedCount > 0;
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
        <View>
          {isQueued && <PauseButton />}
          {!trip.isVerified && !isQueued && (
            <Button
              label="Download the rest"
              variant="filled"
              size="small"
              onPress={() => requestKeep(core, [TRIP])}
            />
          )}
          <Button
            label="Free the space"
            variant="destructive"
            size="small"
            onPress={() => requestRelease(core, TRIP)}
          />
        </View>
      </Card>
      {isQueued && <WaitNotices downloads={queuedDownloads} />}
    </View>
  );
}

export function TripScreen(): ReactNode {
  const paddingBottom = useContentBottomPadding();
  return (
    <Screen title="Your trip">
      <QueryView query={useTrip()}>
        {(trip) =>
          trip ? (
            <FlatList
              data={trip.albums}
              ListHeaderComponent={<TripStatus trip={trip} />}
              renderItem={({ item: { id, title, albumArtist, artworkPath } }) => (
                <ListRow
                  title={title}
                  subtitle={albumArtist}
                  leading={
                    <Artwork artworkPath={artworkPath} name={title} size={sizes.rowArtwork} />
                  }
                  trailing={<DownloadMark collection={{ type: 'album', id }} />}
                  onPress={() => openScreen('Album', { albumId: id })}
                />
              )}
              contentContainerStyle={{ paddingBottom }}
            />
          ) : (
            <EmptyState
              icon={Plane}
              title="No trip packed"
              message="Choose how much music to take, and Linnet picks the albums."
            >
              <Button
                label="Fill for a trip"
                variant="filled"
                onPress={() => openScreen('TripPlan')}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  card: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
