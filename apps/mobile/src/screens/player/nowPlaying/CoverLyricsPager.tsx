import type { LibraryItem } from '@linnet/core/items';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ItemArtwork } from '../../../components/items/ItemArtwork';
import { SCROLL_THROTTLE_MS } from '../../../components/lists/listWindow';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius } from '../../../theme/tokens';
import { BACKDROP_COLORS } from '../backdropColors';
import { LyricsPage } from '../lyrics/LyricsPage';
import { DOTS_HEIGHT, type CoverLayout } from './useCoverLayout';
import type { AnimatedViewStyle } from './useExpansion';
import type { LyricsPager } from './useLyricsPager';

/** Ends within `DOTS_HEIGHT`, because the pager clips its content. */
const COVER_SHADOW = '0 8px 16px rgba(0, 0, 0, 0.3)';

interface CoverProps {
  item: LibraryItem;
  layout: CoverLayout;
  coverStyle: AnimatedViewStyle;
}

function Cover({ item, layout: { size, scale }, coverStyle }: CoverProps): ReactNode {
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale) }],
  }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label="Cover"
      style={[styles.cover, scaleStyle, coverStyle]}
    >
      <ItemArtwork item={item} size={size} borderRadius={radius.xl} />
      <View style={[StyleSheet.absoluteFill, styles.coverEdge]} />
    </Animated.View>
  );
}

interface CoverLyricsPagerProps extends Omit<LyricsPager, 'toggleLyrics'>, CoverProps {
  coverGesture: PanGesture;
}

export function CoverLyricsPager({
  item,
  layout,
  coverStyle,
  coverGesture,
  scrollRef,
  isLyricsVisible,
  onScroll,
}: CoverLyricsPagerProps): ReactNode {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const { contentHeight, setPagerHeight } = layout;

  return (
    <View
      testID="cover-lyrics-pager"
      onLayout={(event) => setPagerHeight(event.nativeEvent.layout.height)}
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
                <Cover item={item} layout={layout} coverStyle={coverStyle} />
              </View>
            </GestureDetector>
          </View>
          <View
            collapsable={false}
            aria-hidden={!isLyricsVisible}
            style={{ width, height: contentHeight }}
          >
            <LyricsPage
              key={item.itemId}
              item={item}
              height={contentHeight}
              isVisible={isLyricsVisible}
            />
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
