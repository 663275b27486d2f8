import { getBandFrequencyHz, getResponseDb } from '@linnet/core/playback';
import type { EqualizerGains } from '@linnet/core/settings';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeContext';
import { getPlotY, LABEL_HEIGHT, PLOT_HEIGHT } from './plotLayout';

const SEGMENT_COUNT = 120;

interface ResponseCurveProps {
  gainsDb: EqualizerGains;
  color: string;
}

/** Each band has an equal share of the width, with its frequency in the middle. */
function buildCurvePath(gainsDb: EqualizerGains, width: number): string {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SEGMENT_COUNT;
    const frequencyHz = getBandFrequencyHz(fraction * gainsDb.length - 1 / 2);
    return `${fraction * width} ${getPlotY(getResponseDb(gainsDb, frequencyHz))}`;
  });
  return `M${points.join('L')}`;
}

export function ResponseCurve({ gainsDb, color }: ResponseCurveProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const curvePath = buildCurvePath(gainsDb, width);
  const zeroY = getPlotY(0);

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.plot}
    >
      <Svg width={width} height={PLOT_HEIGHT}>
        <Line
          x2={width}
          y1={zeroY}
          y2={zeroY}
          stroke={palette.textTertiary}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
        />
        <Path d={`${curvePath}V${zeroY}H0Z`} fill={color} fillOpacity={0.16} />
        <Path d={curvePath} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: LABEL_HEIGHT, left: 0, right: 0, pointerEvents: 'none' },
});
