import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useIsScrolledPast } from '../../hooks/useScrollOffset';
import { createThemedStyles } from '../../theme/ThemeContext';
import { sizes, spacing, typography } from '../../theme/tokens';
import { LibraryActions } from './LibraryActions';
import { SEARCH_ROW_HEIGHT } from './LibrarySearchRow';

const TITLE_SHRINKAGE = 1 - typography.hero.fontSize / typography.largeTitle.fontSize;

interface LibraryHeaderProps {
  title: string;
  scrollOffset: SharedValue<number>;
  /** Lies over the first `SEARCH_ROW_HEIGHT` of the list, and scrolls away with it. */
  searchRow: ReactNode;
  /** Called by the button that stands for `searchRow` in the collapsed bar. */
  onSearch: () => void;
}

/** A large title above a search row, which collapse to one bar as the list scrolls. */
export function LibraryHeader({
  title,
  scrollOffset,
  searchRow,
  onSearch,
}: LibraryHeaderProps): ReactNode {
  const styles = useStyles();
  const barHeight = useSafeAreaInsets().top + sizes.header;
  const isCollapsed = useIsScrolledPast(scrollOffset, SEARCH_ROW_HEIGHT / 2);
  const collapse = useDerivedValue(() => clamp(scrollOffset.get() / SEARCH_ROW_HEIGHT, 0, 1));
  const titleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - collapse.get() * TITLE_SHRINKAGE }],
  }));
  const searchRowStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapse.get(),
    transform: [{ translateY: -collapse.get() * SEARCH_ROW_HEIGHT }],
  }));
  // Fades in during the second half of the collapse.
  const fadeInStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, 2 * collapse.get() - 1) }));

  return (
    <>
      <View style={[styles.bar, { height: barHeight, paddingTop: barHeight - sizes.header }]}>
        <View style={styles.titleArea}>
          <Animated.View style={[styles.title, titleStyle]}>
            <Text role="heading" variant="largeTitle" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Animated.View>
          {isCollapsed && (
            <Animated.View style={[styles.searchButton, fadeInStyle]}>
              <IconButton icon={Search} label="Show search" onPress={onSearch} />
            </Animated.View>
          )}
        </View>
        <LibraryActions />
        <Animated.View style={[styles.hairline, fadeInStyle]} />
      </View>
      <Animated.View style={[styles.searchRow, { top: barHeight }, searchRowStyle]}>
        {searchRow}
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    zIndex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    backgroundColor: palette.background,
  },
  titleArea: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  title: { transformOrigin: 'left center' },
  searchButton: { position: 'absolute', right: 0 },
  hairline: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.outline,
  },
  searchRow: { position: 'absolute', right: 0, left: 0, zIndex: 1 },
}));
