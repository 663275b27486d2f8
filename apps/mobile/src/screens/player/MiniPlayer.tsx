import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemArtwork } from '../../components/items/ItemArtwork';
import { getItemSubtitle, getItemTitle } from '../../components/items/itemLabels';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useCore } from '../../stores/useCore';
import { usePlayback, usePlaybackProgress } from '../../stores/usePlayback';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';

function ProgressLine(): ReactNode {
  const { positionMs, durationMs } = usePlaybackProgress((progress) => progress);
  return <ProgressBar label="Song progress" value={positionMs} maxValue={durationMs} height={2} />;
}

export function MiniPlayer(): ReactNode {
  const { playback } = useCore();
  const styles = useStyles();
  const item = usePlayback((state) => state.currentItem);
  const isPlaying = usePlayback((state) => state.status === 'playing');
  if (!item) return null;

  return (
    <View role="region" aria-label="Mini player" style={styles.card}>
      <ItemArtwork item={item} size={40} borderRadius={radius.md} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {getItemTitle(item)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {getItemSubtitle(item)}
        </Text>
      </View>
      <IconButton
        icon={isPlaying ? Pause : Play}
        isFilled
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? playback.pause : playback.play}
      />
      <IconButton icon={SkipForward} isFilled label="Next" onPress={playback.skipToNext} />
      <View style={styles.progress}>
        <ProgressLine />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    height: sizes.miniPlayer,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: sizes.miniPlayerGap,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.xl,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  labels: { flex: 1, marginLeft: spacing.md },
  progress: { position: 'absolute', right: radius.xl, bottom: 0, left: radius.xl },
}));
