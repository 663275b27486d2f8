import { BUILT_IN_PRESETS, getEqualizerPreampDb, type PlaybackState } from '@linnet/core/playback';
import type { EqualizerGains } from '@linnet/core/settings';
import Info from 'lucide-react-native/icons/info';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { formatGain } from '../../messages/formatGain';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { usePlayback } from '../../stores/usePlayback';
import { useSettings } from '../../stores/useSettings';
import { sizes, spacing } from '../../theme/tokens';
import { EqualizerGraph } from './EqualizerGraph';
import { PresetButton } from './PresetButton';
import { PresetChips } from './PresetChips';
import { useEqualizerLabel, useEqualizerPreset } from './useEqualizerPreset';

/** Returns why the current item is not equalized. */
function getBypassMessage({ currentItem, isEqualizerBypassed }: PlaybackState): string | null {
  if (currentItem?.itemType === 'station') return 'You’ll hear the equalizer with your next song.';
  return isEqualizerBypassed ? 'This song couldn’t be equalized, so it plays as it is.' : null;
}

export function EqualizerSection(): ReactNode {
  const { playback, settings } = useCore();
  const isEnabled = useSettings((state) => state.isEqualizerEnabled);
  const gainsDb = useSettings((state) => state.equalizerGainsDb);
  const savedPresets = useSettings((state) => state.equalizerPresets);
  const selectedPreset = useEqualizerPreset();
  const label = useEqualizerLabel();
  const bypassMessage = usePlayback(getBypassMessage);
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
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          Radio stations are not equalized.
        </Text>
        <PresetButton />
      </View>
      {isEnabled && bypassMessage !== null && (
        <View style={styles.notice}>
          <Notice icon={Info} message={bypassMessage} />
        </View>
      )}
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
  footnote: { flex: 1 },
  notice: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
