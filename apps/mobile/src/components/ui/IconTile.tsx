import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { Icon } from './Icon';

const MIN_ICON_SIZE = 18;
const ICON_TO_TILE_RATIO = 0.44;

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({ icon, size = 32, tone = 'accent', isRound }: IconTileProps): ReactNode {
  const palette = usePalette();
  const { background, content } = TONE_COLORS[tone];
  const borderRadius = isRound ? radius.pill : radius.md;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: palette[background] },
      ]}
    >
      <Icon
        icon={icon}
        size={Math.max(MIN_ICON_SIZE, Math.round(size * ICON_TO_TILE_RATIO))}
        color={content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
