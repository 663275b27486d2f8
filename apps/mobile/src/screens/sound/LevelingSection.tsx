import { MAX_LEVELING_PREAMP_DB } from '@linnet/core/playback';
import { LEVELING_MODES, type SoundSettings } from '@linnet/core/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { formatGain } from '../../messages/formatGain';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { LEVELING_LABELS } from './levelingLabels';

export function LevelingSection(): ReactNode {
  const { settings } = useCore();
  const styles = useStyles();
  const selectedMode = useSettings((state) => state.levelingMode);
  const preampDb = useSettings((state) => state.levelingPreampDb);

  function saveSettings(changes: Partial<SoundSettings>): void {
    settings.updateSettings(changes).catch(showErrorToast);
  }

  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong">
        Volume leveling
      </Text>
      <View role="radiogroup" aria-label="Volume leveling" style={styles.segments}>
        {LEVELING_MODES.map((mode) => (
          <ScalePressable
            key={mode}
            role="radio"
            aria-checked={mode === selectedMode}
            onPress={() => saveSettings({ levelingMode: mode })}
            style={[styles.segment, mode === selectedMode && styles.selectedSegment]}
          >
            <Text
              variant="secondaryStrong"
              color={mode === selectedMode ? 'accentText' : 'textSecondary'}
            >
              {LEVELING_LABELS[mode].name}
            </Text>
          </ScalePressable>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {LEVELING_LABELS[selectedMode].description}
      </Text>
      <Stepper
        label="Preamp"
        valueName="preamp"
        valueText={formatGain(preampDb)}
        canLower={selectedMode !== 'off' && preampDb > -MAX_LEVELING_PREAMP_DB}
        canRaise={selectedMode !== 'off' && preampDb < MAX_LEVELING_PREAMP_DB}
        onStep={(sign) => saveSettings({ levelingPreampDb: preampDb + sign })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  segments: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: palette.controlBackground,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { borderColor: palette.accentText, backgroundColor: palette.surface },
}));
