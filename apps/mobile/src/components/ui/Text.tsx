import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** Gives digits equal widths, for times and counts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
