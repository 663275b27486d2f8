import { BUILT_IN_PRESETS, getEqualizerPreampDb } from '@linnet/core/playback';
import type { EqualizerGains } from '@linnet/core/settings';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { formatGain } from '../../messages/formatGain';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';
import { sizes, spacing } from '../../theme/tokens';
import { EqualizerFootnote } from './EqualizerFootnote';
import { EqualizerGraph } from './EqualizerGraph';
import { PresetButton } from './PresetButton';
import { PresetChips } from './PresetChips';
import { useEqualizerLabel, useEqualizerPreset } from './useEqualizerPreset';

export function EqualizerSection(): ReactNode {
  const { playback, settings } = useCore();
  const isEnabled = useSettings((state) => state.isEqualizerEnabled);
  const gainsDb = useSettings((state) => state.equalizerGainsDb);
  const savedPresets = useSettings((state) => state.equalizerPresets);
  const selectedPreset = useEqualizerPreset();
  const label = useEqualizerLabel();
  const preampDb = getEqualizerPreampDb(gainsDb);

  function changeGains(newGainsDb: EqualizerGains): void {
    playback.setEqualizerGains(newGainsDb).catch(showErrorToast);
  }

  return (
    <View>
      <View style={styles.switchRow}>
        <SwitchRow
          icon={SlidersVertical}
          title="Equalizer"
          subtitle={isEnabled && preampDb < 0 ? `${label} · preamp ${formatGain(preampDb)}` : label}
          isOn={isEnabled}
          onChange={(isOn) =>
            void settings.updateSettings({ isEqualizerEnabled: isOn }).catch(showErrorToast)
          }
        />
      </View>
      <EqualizerGraph gainsDb={gainsDb} isEnabled={isEnabled} onChange={changeGains} />
      <PresetChips
        presets={[...savedPresets, ...BUILT_IN_PRESETS]}
        selectedPreset={selectedPreset}
        onSelect={changeGains}
      />
      <View style={styles.footer}>
        <EqualizerFootnote />
        <PresetButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row and the text button have their own padding, which these complete to the page's.
  switchRow: { paddingHorizontal: spacing.page - spacing.lg },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.page - spacing.lg,
  },
});
