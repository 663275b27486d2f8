import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { usePlayback } from '../../../stores/usePlayback';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';
import { SpeedStepper } from './SpeedStepper';
import { formatSpeed, useSpeedSetting } from './useSpeedSetting';

const PRESET_SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2, 2.5, 3];

/** Sets the speed of the kind of recording that is playing. */
export function SpeedSheet(): ReactNode {
  const styles = useStyles();
  const isAudiobook = usePlayback((state) => state.recording.isAudiobook);
  const settingKey = isAudiobook ? 'audiobookSpeed' : 'musicSpeed';
  const [speed, saveSpeed] = useSpeedSetting(settingKey);

  return (
    <Sheet title="Speed">
      <View style={styles.content}>
        <SpeedStepper settingKey={settingKey} />
        <View role="radiogroup" aria-label="Speeds" style={styles.presets}>
          {PRESET_SPEEDS.map((preset) => (
            <ScalePressable
              key={preset}
              role="radio"
              aria-checked={preset === speed}
              onPress={() => saveSpeed(preset)}
              style={[styles.tile, preset === speed && styles.selectedTile]}
            >
              <Text variant="bodyStrong" color={preset === speed ? 'accentText' : 'textPrimary'}>
                {formatSpeed(preset)}
              </Text>
            </ScalePressable>
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {isAudiobook
            ? 'Voices keep their pitch, and music keeps its own speed.'
            : 'Songs keep their pitch, and books keep their own speed.'}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.page },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selectedTile: { borderColor: palette.accentText, backgroundColor: palette.tint },
}));
