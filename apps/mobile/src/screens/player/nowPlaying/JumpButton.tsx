import { JUMP_INTERVALS_MS } from '@linnet/core/playback';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowPressable } from '../../../components/ui/RowPressable';
import { Text } from '../../../components/ui/Text';
import { useCore } from '../../../stores/useCore';
import { usePalette } from '../../../theme/ThemeContext';
import { fonts, radius } from '../../../theme/tokens';

const MS_PER_SECOND = 1000;
const BUTTONS = {
  backward: { Arrow: RotateCcw, name: 'Back' },
  forward: { Arrow: RotateCw, name: 'Forward' },
};

export function JumpButton({ direction }: { direction: keyof typeof BUTTONS }): ReactNode {
  const { playback } = useCore();
  const palette = usePalette();
  const { Arrow, name } = BUTTONS[direction];
  const seconds = JUMP_INTERVALS_MS[direction] / MS_PER_SECOND;
  return (
    <RowPressable
      aria-label={`${name} ${seconds} seconds`}
      onPress={() => playback.seekByInterval(direction)}
      style={styles.button}
    >
      <Arrow size={40} strokeWidth={1.5} color={palette.textPrimary} />
      <Text maxFontSizeMultiplier={1} style={styles.seconds}>
        {seconds}
      </Text>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: 56, height: 56, justifyContent: 'center', borderRadius: radius.pill },
  seconds: {
    position: 'absolute',
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    paddingTop: 1,
  },
});
