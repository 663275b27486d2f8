import type { EqualizerGains, EqualizerPreset } from '@linnet/core/settings';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { spacing } from '../../theme/tokens';

/** Shows a part of the chip before the selected one. */
const SCROLL_MARGIN = 64;

interface PresetChipsProps {
  presets: readonly EqualizerPreset[];
  selectedPreset: EqualizerPreset | undefined;
  onSelect: (gainsDb: EqualizerGains) => void;
}

export function PresetChips({ presets, selectedPreset, onSelect }: PresetChipsProps): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function revealIfSelected(preset: EqualizerPreset, { nativeEvent }: LayoutChangeEvent): void {
    if (preset !== selectedPreset) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Presets"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {presets.map((preset) => (
        <View key={preset.name} onLayout={(event) => revealIfSelected(preset, event)}>
          <Chip
            label={preset.name}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(preset.gainsDb)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
