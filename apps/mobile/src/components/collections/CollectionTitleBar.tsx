import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { DOWNLOAD } from '../items/itemCommands';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';
import type { Collection } from './Collection';
import { createListAction, openCollectionMenu, type ListAction } from './CollectionMenu';

const DISC_SIZE = 36;
/** Scroll offsets. The bar is opaque before the cover reaches the status bar. */
const BAR_FADE_RANGE = [8, 56];
/** Scroll offsets between which the hero's title passes under the bar. */
const TITLE_FADE_RANGE = [64, 96];

function useScrollFade(
  scrollOffset: SharedValue<number>,
  offsetRange: number[],
  opacityRange = [0, 1],
): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), offsetRange, opacityRange, Extrapolation.CLAMP),
  }));
}

/** A white icon on a dark disc over the hero, and a plain icon on the bar. */
function FloatingButton({
  icon,
  label,
  onPress,
  scrollOffset,
}: ListAction & { scrollOffset: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const plainStyle = useScrollFade(scrollOffset, BAR_FADE_RANGE);
  const discStyle = useScrollFade(scrollOffset, BAR_FADE_RANGE, [1, 0]);
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Animated.View style={plainStyle}>
        <Icon icon={icon} size={22} />
      </Animated.View>
      <Animated.View style={[styles.disc, discStyle]}>
        <Icon icon={icon} size={22} color="buttonText" />
      </Animated.View>
    </ScalePressable>
  );
}

interface CollectionTitleBarProps {
  collection: Collection;
  /** The number of tracks that Download would fetch. */
  remoteCount: number;
  scrollOffset: SharedValue<number>;
}

/** Floats over a `CollectionHero`, and becomes an opaque bar as the hero scrolls away. */
export function CollectionTitleBar({
  collection,
  remoteCount,
  scrollOffset,
}: CollectionTitleBarProps): ReactNode {
  const core = useCore();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useScrollFade(scrollOffset, BAR_FADE_RANGE);
  const titleStyle = useScrollFade(scrollOffset, TITLE_FADE_RANGE);

  return (
    <View style={[styles.bar, { height: insets.top + sizes.header, paddingTop: insets.top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <View style={styles.side}>
        <FloatingButton
          icon={ChevronLeft}
          label="Back"
          onPress={() => navigation.goBack()}
          scrollOffset={scrollOffset}
        />
      </View>
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <Text variant="title" numberOfLines={1}>
          {collection.list.title}
        </Text>
      </Animated.View>
      <View style={[styles.side, styles.actions]}>
        {remoteCount > 0 && (
          <FloatingButton
            {...createListAction(core, collection.list, DOWNLOAD)}
            scrollOffset={scrollOffset}
          />
        )}
        <FloatingButton
          icon={Ellipsis}
          label="More options"
          onPress={() => openCollectionMenu(core, collection)}
          scrollOffset={scrollOffset}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  background: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.outline,
    backgroundColor: palette.background,
  },
  side: { flexGrow: 1, flexBasis: 2 * sizes.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.scrim,
  },
}));
