import type { ViewStyle } from 'react-native';
import {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_THUMBNAIL_SIZE } from '../../../components/Artwork';
import { useOverlay } from '../../../components/ui/useOverlay';
import { radius, sizes, spacing } from '../../../theme/tokens';
import type { CoverLayout } from './useCoverLayout';

/** The largest size that is drawn from the thumbnail, which the mini player has already loaded. */
export const MOVING_COVER_SIZE = MAX_THUMBNAIL_SIZE;
/** The screen is opaque after this part of the animation. */
const FADE_PROGRESS = 0.3;

export type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface ExpansionStyles {
  screenStyle: AnimatedViewStyle;
  /** For the cover in the screen, which is hidden while its copy moves. */
  idleCoverStyle: AnimatedViewStyle;
  /** For a copy of the cover of `MOVING_COVER_SIZE` at the window's top left corner. */
  movingCoverStyle: AnimatedViewStyle;
}

/** Animates Now Playing out of the mini player. */
export function useExpansion(
  cover: CoverLayout,
  dragOffsetY: Pick<SharedValue<number>, 'get'>,
): ExpansionStyles {
  const { progress } = useOverlay();
  const { width, height } = useSafeAreaFrame();
  const miniPlayerTop =
    height - useSafeAreaInsets().bottom - sizes.tabBar - sizes.miniPlayerGap - sizes.miniPlayer;
  const { centerY } = cover;
  const size = Math.max(sizes.miniPlayerArtwork, cover.size * cover.scale);

  return {
    screenStyle: useAnimatedStyle<ViewStyle>(() => {
      const translateY = interpolate(progress.get(), [0, 1], [miniPlayerTop, dragOffsetY.get()]);
      return {
        borderRadius: Math.min(radius.xxl, translateY),
        opacity: interpolate(progress.get(), [0, FADE_PROGRESS], [0, 1], Extrapolation.CLAMP),
        transform: [{ translateY }],
      };
    }),
    idleCoverStyle: useAnimatedStyle<ViewStyle>(() => ({ opacity: progress.get() < 1 ? 0 : 1 })),
    movingCoverStyle: useAnimatedStyle<ViewStyle>(() => {
      const blend = (start: number, end: number): number => start + (end - start) * progress.get();
      const scale = blend(sizes.miniPlayerArtwork, size) / MOVING_COVER_SIZE;
      const x = blend(2 * spacing.md + sizes.miniPlayerArtwork / 2, width / 2);
      const y = blend(miniPlayerTop + sizes.miniPlayer / 2, centerY + dragOffsetY.get());
      return {
        opacity: progress.get() < 1 ? 1 : 0,
        borderRadius: blend(radius.md, radius.xl) / scale,
        transform: [
          { translateX: x - MOVING_COVER_SIZE / 2 },
          { translateY: y - MOVING_COVER_SIZE / 2 },
          { scale },
        ],
      };
    }),
  };
}
