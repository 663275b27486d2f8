import type { LibraryItem } from '@linnet/core/items';
import { isPlayRequested } from '@linnet/core/playback';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlayerTheme } from '../../components/CoverTheme';
import { ItemArtwork } from '../../components/items/ItemArtwork';
import { getItemSubtitle, getItemTitle, joinDetails } from '../../components/items/itemLabels';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { formatInteger } from '../../messages/formatValues';
import { openNowPlayingOverlay } from '../../stores/overlayStore';
import { usePlayback, useQueue } from '../../stores/usePlayback';
import { createThemedStyles } from '../../theme/ThemeContext';
import { fonts, radius, spacing } from '../../theme/tokens';
import { NowPlaying } from '../player/nowPlaying/NowPlaying';
import { PlayPauseButton } from '../player/PlayPauseButton';
import { TrackProgressBar } from '../player/TrackProgressBar';

const COVER_SIZE = 56;

/** Names the queue and the position in it, where the mini player names only the song. */
function QueueSummary({ item }: { item: LibraryItem }): ReactNode {
  const styles = useStyles();
  const isPlaying = usePlayback(isPlayRequested);
  const contextTitle = useQueue((queue) => queue.contextTitle);
  const queuePosition = useQueue(({ entries, currentIndex }) =>
    entries.length > 1
      ? `${formatInteger(currentIndex + 1)} of ${formatInteger(entries.length)}`
      : null,
  );
  const namesQueue = item.itemType === 'track' && queuePosition !== null && contextTitle !== '';

  return (
    <View role="region" aria-label="Continue" style={styles.card}>
      <ScalePressable
        accessibilityHint="Opens Now Playing"
        onPress={() => openNowPlayingOverlay(<NowPlaying />)}
        style={styles.summary}
      >
        <ItemArtwork item={item} size={COVER_SIZE} borderRadius={radius.md} />
        <View style={styles.labels}>
          <Text variant="label" color="accentText" numberOfLines={1} style={styles.label}>
            {isPlaying ? 'Listening to' : 'Continue'}
          </Text>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {namesQueue ? contextTitle : getItemTitle(item)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.details}>
            {namesQueue ? joinDetails([queuePosition, getItemTitle(item)]) : getItemSubtitle(item)}
          </Text>
          {item.itemType === 'track' && <TrackProgressBar />}
        </View>
      </ScalePressable>
      <PlayPauseButton size={40} discColor="buttonBackground" iconColor="buttonText" />
    </View>
  );
}

export function ContinueCard(): ReactNode {
  const item = usePlayback((state) => state.currentItem);
  if (!item) return null;
  return (
    <PlayerTheme>
      <QueueSummary item={item} />
    </PlayerTheme>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.playerOutline,
    backgroundColor: palette.playerSurface,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  labels: { flex: 1 },
  label: { fontFamily: fonts.bold, letterSpacing: 0.6, textTransform: 'uppercase' },
  title: { fontFamily: fonts.bold },
  details: { marginBottom: spacing.xs },
}));
