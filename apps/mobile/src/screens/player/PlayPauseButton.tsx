import { isPlayRequested } from '@linnet/core/playback';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { useCore } from '../../stores/useCore';
import { usePlayback } from '../../stores/usePlayback';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { radius, sizes } from '../../theme/tokens';
import { useLoadingLabel } from './useLoadingLabel';

const ICON_TO_DISC_RATIO = 0.48;

interface PlayPauseButtonProps {
  size: number;
  discColor: ColorToken;
  iconColor: ColorToken;
}

export function PlayPauseButton({ size, discColor, iconColor }: PlayPauseButtonProps): ReactNode {
  const { playback } = useCore();
  const palette = usePalette();
  const canPlay = !usePlayback(isPlayRequested);
  const isLoading = useLoadingLabel() !== null;
  const Glyph = canPlay ? Play : Pause;

  return (
    <ScalePressable
      aria-label={canPlay ? 'Play' : 'Pause'}
      onPress={() => (canPlay ? playback.play() : playback.pause())}
      style={styles.touchTarget}
    >
      <View
        style={[styles.disc, { width: size, height: size, backgroundColor: palette[discColor] }]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={palette[iconColor]} />
        ) : (
          // `Icon` draws a stroke, which would nearly close the gap between the pause bars.
          <Glyph
            size={Math.round(size * ICON_TO_DISC_RATIO)}
            fill={palette[iconColor]}
            strokeWidth={0}
          />
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
