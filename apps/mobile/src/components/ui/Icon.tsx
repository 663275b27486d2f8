import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';

/** A stroke scales with its icon, so a larger icon gets a thinner one. */
const MAX_REGULAR_STROKE_SIZE = 32;

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

/** Memoized, because each shape of a glyph is a component. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        strokeWidth={size > MAX_REGULAR_STROKE_SIZE ? 1.5 : 2}
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
      />
    </View>
  );
});
