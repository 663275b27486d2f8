import type { Settings } from '@linnet/core/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';
import type { ColorScheme } from '../../theme/palettes';
import { createThemedStyles, ThemeContext } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

const APPEARANCES: { theme: Settings['theme']; label: string; colorSchemes: ColorScheme[] }[] = [
  { theme: 'system', label: 'System', colorSchemes: ['light', 'dark'] },
  { theme: 'light', label: 'Light', colorSchemes: ['light'] },
  { theme: 'dark', label: 'Dark', colorSchemes: ['dark'] },
];

const PREVIEW_LINE_WIDTHS = ['100%', '65%', '85%'] as const;

/** A miniature song list in the current color scheme. */
function ListPreview(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.previewPage}>
      {PREVIEW_LINE_WIDTHS.map((width, index) => (
        <View key={width} style={styles.previewRow}>
          <View style={[styles.previewCover, index === 0 && styles.previewCurrentCover]} />
          <View style={styles.previewLabels}>
            <View style={[styles.previewLine, { width }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function AppearanceTiles(): ReactNode {
  const { settings } = useCore();
  const currentTheme = useSettings((state) => state.theme);
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Appearance" style={styles.tiles}>
      {APPEARANCES.map(({ theme, label, colorSchemes }) => (
        <ScalePressable
          key={theme}
          role="radio"
          aria-checked={theme === currentTheme}
          onPress={() => void settings.updateSettings({ theme }).catch(showErrorToast)}
          style={[styles.tile, theme === currentTheme && styles.selectedTile]}
        >
          <View style={styles.preview}>
            {colorSchemes.map((colorScheme) => (
              <ThemeContext key={colorScheme} value={colorScheme}>
                <ListPreview />
              </ThemeContext>
            ))}
          </View>
          <Text
            variant="secondaryStrong"
            color={theme === currentTheme ? 'accentText' : 'textSecondary'}
            isCentered
          >
            {label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  selectedTile: { borderColor: palette.accentText },
  preview: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  previewPage: { flex: 1, gap: 6, padding: spacing.sm, backgroundColor: palette.background },
  previewRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  previewCover: { width: 14, height: 14, borderRadius: 4, backgroundColor: palette.placeholder },
  previewCurrentCover: { backgroundColor: palette.accent },
  previewLabels: { flex: 1 },
  previewLine: {
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: palette.textTertiary,
    opacity: 0.5,
  },
}));
