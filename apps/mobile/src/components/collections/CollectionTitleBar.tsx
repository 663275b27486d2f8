import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNativeUi } from '../../hooks/useNativeUi';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { durationsMs, radius, sizes, spacing } from '../../theme/tokens';
import { useKeepAction } from '../downloads/KeepButton';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';
import type { Collection, CollectionFavorite } from './Collection';
import { openCollectionMenu, type ListAction } from './CollectionMenu';

const DISC_SIZE = 36;
/** The scroll offset past which the bar is opaque, before the cover reaches the status bar. */
const BAR_OFFSET = sizes.header / 2;

/** Fades over time, not over distance, because a short list can come to rest at any offset. */
function useBarFade(
  isBarOpaque: DerivedValue<boolean>,
  { isInverted } = { isInverted: false },
): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  return useAnimatedStyle(() => ({
    opacity: withTiming(isBarOpaque.get() === isInverted ? 0 : 1, { duration: durationsMs.close }),
  }));
}

interface FloatingButtonProps extends ListAction {
  isFilled?: boolean;
  isBarOpaque: DerivedValue<boolean>;
}

/** A white icon on a dark disc over the hero, and a plain icon on the bar. */
function FloatingButton({
  icon,
  label,
  onPress,
  isFilled,
  isBarOpaque,
}: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  const plainStyle = useBarFade(isBarOpaque);
  const discStyle = useBarFade(isBarOpaque, { isInverted: true });
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Animated.View style={plainStyle}>
        <Icon
          icon={icon}
          size={22}
          isFilled={isFilled}
          color={isFilled ? 'accentText' : 'textPrimary'}
        />
      </Animated.View>
      <Animated.View style={[styles.disc, discStyle]}>
        <Icon icon={icon} size={20} isFilled={isFilled} color="buttonText" />
      </Animated.View>
    </ScalePressable>
  );
}

function FavoriteButton({
  isFavorite,
  setFavorite,
  isBarOpaque,
}: CollectionFavorite & Pick<FloatingButtonProps, 'isBarOpaque'>): ReactNode {
  const { triggerHaptic } = useNativeUi();

  function toggleFavorite(): void {
    triggerHaptic();
    setFavorite(!isFavorite).catch(showErrorToast);
  }

  return (
    <FloatingButton
      icon={Heart}
      isFilled={isFavorite}
      label={isFavorite ? 'Remove from Favorites' : 'Add to Favorites'}
      onPress={toggleFavorite}
      isBarOpaque={isBarOpaque}
    />
  );
}

interface CollectionTitleBarProps {
  collection: Collection;
  scrollOffset: DerivedValue<number>;
  /** Delays the bar by this scroll distance, for a hero whose title is further down. */
  fadeOffset?: number;
}

/** Floats over a `CollectionHero`, and becomes an opaque bar as the hero scrolls away. */
export function CollectionTitleBar({
  collection,
  scrollOffset,
  fadeOffset = 0,
}: CollectionTitleBarProps): ReactNode {
  const core = useCore();
  const navigation = useNavigation();
  const keepAction = useKeepAction(collection.keepable, collection.list.title);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBarOpaque = useDerivedValue(() => scrollOffset.get() > fadeOffset + BAR_OFFSET);
  const backgroundStyle = useBarFade(isBarOpaque);
  // Equal sides center the title. A long title takes the free space beside Back first.
  const buttonCount = [keepAction, collection.favorite, true].filter(Boolean).length;
  const sideStyle = { flexBasis: buttonCount * sizes.touchTarget };
  const titleStyle = useBarFade(isBarOpaque);

  return (
    <View style={[styles.bar, { height: insets.top + sizes.header, paddingTop: insets.top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <View style={[styles.side, styles.back, sideStyle]}>
        <FloatingButton
          icon={ChevronLeft}
          label="Back"
          onPress={() => navigation.goBack()}
          isBarOpaque={isBarOpaque}
        />
      </View>
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <Text variant="title" numberOfLines={1}>
          {collection.list.title}
        </Text>
      </Animated.View>
      <View style={[styles.side, styles.actions, sideStyle]}>
        {keepAction && <FloatingButton {...keepAction} isBarOpaque={isBarOpaque} />}
        {collection.favorite && (
          <FavoriteButton {...collection.favorite} isBarOpaque={isBarOpaque} />
        )}
        <FloatingButton
          icon={Ellipsis}
          label="More options"
          onPress={() => openCollectionMenu(core, collection)}
          isBarOpaque={isBarOpaque}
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
  side: { flexGrow: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  back: { flexShrink: 100_000 },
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
