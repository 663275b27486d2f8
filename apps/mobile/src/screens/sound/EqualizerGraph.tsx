import { getBandFrequencyHz } from '@linnet/core/playback';
import type { EqualizerGains } from '@linnet/core/settings';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, usePalette } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { BandSlider } from './BandSlider';
import { ResponseCurve } from './ResponseCurve';

interface EqualizerGraphProps {
  gainsDb: EqualizerGains;
  isEnabled: boolean;
  /** Called when a slider is released. */
  onChange: (gainsDb: EqualizerGains) => void;
}

/** The response curve, which follows a drag, and one slider for each band. */
export function EqualizerGraph({ gainsDb, isEnabled, onChange }: EqualizerGraphProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [draggedGainsDb, setDraggedGainsDb] = useState<Record<number, number | null>>({});
  const color = isEnabled ? palette.accentText : palette.textTertiary;

  function changeBand(bandIndex: number, gainDb: number): void {
    onChange(gainsDb.map((otherGainDb, index) => (index === bandIndex ? gainDb : otherGainDb)));
  }

  return (
    <View style={styles.panel}>
      <View style={styles.sliders}>
        <ResponseCurve
          gainsDb={gainsDb.map((gainDb, index) => draggedGainsDb[index] ?? gainDb)}
          color={color}
        />
        {gainsDb.map((gainDb, index) => (
          <BandSlider
            key={index}
            frequencyHz={getBandFrequencyHz(index)}
            gainDb={gainDb}
            draggedGainDb={draggedGainsDb[index] ?? null}
            color={color}
            onDrag={(value) => setDraggedGainsDb((values) => ({ ...values, [index]: value }))}
            onChange={(value) => changeBand(index, value)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    marginHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.controlBackground,
  },
  sliders: { flexDirection: 'row' },
}));
