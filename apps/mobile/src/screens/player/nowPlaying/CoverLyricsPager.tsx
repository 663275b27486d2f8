import type { LibraryItem } from '@linnet/core/items';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ItemArtwork } from '../../../components/items/ItemArtwork';
import { SCROLL_THROTTLE_MS } from '../../../components/lists/listWindow';
import { usePlayback } from '../../../stores/usePlayback';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';
import { BACKDROP_COLORS } from '../backdropColors';
import { LyricsPage } from '../lyrics/LyricsPage';
import type { LyricsPager } from './useLyricsPager';

const PAUSED_COVER_SCALE = 0.92;
const DOTS_HEIGHT = 24;
/** Ends within `DOTS_HEIGHT`, because the pager clips its content. */
const COVER_SHADOW = '0 8px 16px rgba(0, 0, 0, 0.3)';

function Cover({ item, size }: { item: LibraryItem; size: number }): ReactNode {
  const styles = useStyles();
  const isPaused = usePlayback((state) => state.status === 'paused');
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isPaused ? PAUSED_COVER_SCALE : 1) }],
  }));
  return (
    <Animated.View accessible role="img" aria-label="Cover" style={[styles.cover, scaleStyle]}>
      <ItemArtwork item={item} size={size} borderRadius={radius.xl} />
      <View style={[StyleSheet.absoluteFill, styles.coverEdge]} />
    </Animated.View>
  );
}

interface CoverLyricsPagerProps extends Omit<LyricsPager, 'toggleLyrics'> {
  item: LibraryItem;
  coverGesture: PanGesture;
}

export function CoverLyricsPager({
  item,
  coverGesture,
  scrollRef,
  isLyricsVisible,
  onScroll,
}: CoverLyricsPagerProps): ReactNode {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const [height, setHeight] = useState(0);
  const contentHeight = height - DOTS_HEIGHT;

  return (
    <View
      testID="cover-lyrics-pager"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.pager}
    >
      {contentHeight > 0 && (
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={onScroll}
        >
          {/* A collapsable page would reattach its content when `aria-hidden` changes mid-swipe. */}
          <View
            collapsable={false}
            aria-hidden={isLyricsVisible}
            style={{ width, height: contentHeight }}
          >
            <GestureDetector gesture={coverGesture} touchAction="pan-x">
              <View style={styles.coverPage}>
                <Cover item={item} size={Math.min(width - 2 * spacing.page, contentHeight)} />
              </View>
            </GestureDetector>
          </View>
          <View
            collapsable={false}
            aria-hidden={!isLyricsVisible}
            style={{ width, height: contentHeight }}
          >
            <LyricsPage key={item.itemId} item={item} height={contentHeight} />
          </View>
        </ScrollView>
      )}
      {item.itemType === 'track' && (
        <View aria-hidden style={styles.dots}>
          <View style={[styles.dot, !isLyricsVisible && styles.activeDot]} />
          <View style={[styles.dot, isLyricsVisible && styles.activeDot]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pager: { flex: 1 },
  coverPage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  cover: { borderRadius: radius.xl, boxShadow: COVER_SHADOW },
  // Keeps a black cover distinct from its black backdrop.
  coverEdge: { borderRadius: radius.xl, borderWidth: 1, borderColor: BACKDROP_COLORS.controlFill },
  dots: {
    position: 'absolute',
    bottom: 0,
    height: DOTS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
  },
  dot: {
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: BACKDROP_COLORS.inactiveDot,
  },
  activeDot: { backgroundColor: palette.textPrimary },
}));
