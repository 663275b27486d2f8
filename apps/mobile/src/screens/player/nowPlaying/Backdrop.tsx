import type { LibraryItem } from '@linnet/core/items';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { BlurredArtwork } from '../../../components/BlurredArtwork';
import { useNativeUi } from '../../../hooks/useNativeUi';
import { durationsMs } from '../../../theme/tokens';

const BLUR_RADIUS = 60;

// Over a white cover, a contrast of 4.5:1 needs 58% black behind primary text, which the header
// uses, and 74% behind secondary text, which only the lower half and the lyrics use.
const DIMMING_COLORS = ['rgba(0, 0, 0, 0.58)', 'rgba(0, 0, 0, 0.74)'];
const DIMMING_LOCATIONS = [0.15, 0.55];
const LYRICS_DIMMING_OPACITY = 0.45;

interface BackdropProps {
  item: LibraryItem;
  isBehindLyrics: boolean;
}

export function Backdrop({ item, isBehindLyrics }: BackdropProps): ReactNode {
  const { LinearGradient } = useNativeUi();
  const lyricsStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isBehindLyrics ? LYRICS_DIMMING_OPACITY : 0, {
      duration: durationsMs.open,
    }),
  }));
  return (
    <View aria-hidden style={styles.layer}>
      <BlurredArtwork
        artworkPath={item.itemType === 'track' ? item.track.artworkPath : null}
        name={item.itemType === 'track' ? item.track.albumTitle : item.station.name}
        blurRadius={BLUR_RADIUS}
      />
      <LinearGradient colors={DIMMING_COLORS} locations={DIMMING_LOCATIONS} style={styles.layer} />
      <Animated.View style={[styles.layer, styles.black, lyricsStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  black: { backgroundColor: 'black' },
});
