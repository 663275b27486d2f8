import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PALETTES } from '../../theme/palettes';
import { radius, sizes } from '../../theme/tokens';
import { ScalePressable } from '../ui/ScalePressable';

const ICON_TO_DISC_RATIO = 0.46;

interface CardPlayButtonProps {
  /** The name of what it plays. */
  name: string;
  size: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A white play disc over a `CoverGradient`. */
export function CardPlayButton({ name, size, onPress, style }: CardPlayButtonProps): ReactNode {
  return (
    <ScalePressable
      aria-label={`Play ${name}`}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.disc, { width: size, height: size }]}>
        <Play
          size={Math.round(size * ICON_TO_DISC_RATIO)}
          fill={PALETTES.light.textPrimary}
          strokeWidth={0}
        />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: PALETTES.light.surface,
  },
});
