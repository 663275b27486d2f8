import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} fill={isFilled ? palette[color] : 'none'} />
    </View>
  );
}
