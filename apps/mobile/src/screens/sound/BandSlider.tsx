import { MAX_BAND_GAIN_DB } from '@linnet/core/playback';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { Text } from '../../components/ui/Text';
import { formatGain, formatSignedNumber } from '../../messages/formatGain';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { getPlotY, HEIGHT_PER_DB, LABEL_HEIGHT, PLOT_HEIGHT, PLOT_INSET } from './plotLayout';

const THUMB_SIZE = 18;
const MIN_DRAG_DISTANCE = 2;
const HZ_PER_KHZ = 1000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A column is a tenth of the sheet, which larger text would overflow. */
const LABEL_PROPS = { variant: 'label', isCentered: true, maxFontSizeMultiplier: 1 } as const;

interface BandSliderProps {
  frequencyHz: number;
  gainDb: number;
  /** Null unless this slider is being dragged. */
  draggedGainDb: number | null;
  color: string;
  onDrag: (gainDb: number | null) => void;
  onChange: (gainDb: number) => void;
}

function roundGain(gainDb: number): number {
  return clamp(Math.round(gainDb), -MAX_BAND_GAIN_DB, MAX_BAND_GAIN_DB);
}

export function BandSlider({
  frequencyHz,
  gainDb,
  draggedGainDb,
  color,
  onDrag,
  onChange,
}: BandSliderProps): ReactNode {
  const styles = useStyles();
  const shownGainDb = draggedGainDb ?? gainDb;
  const [frequency, prefix] =
    frequencyHz < HZ_PER_KHZ ? [Math.floor(frequencyHz), ''] : [frequencyHz / HZ_PER_KHZ, 'k'];

  const getMovedGainDb = (distanceY: number): number =>
    roundGain(gainDb - distanceY / HEIGHT_PER_DB);
  const dragGesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    disableReanimated: true,
    onUpdate: (event) => onDrag(getMovedGainDb(event.translationY)),
    onDeactivate: (event) => {
      if (!event.canceled) onChange(getMovedGainDb(event.translationY));
      onDrag(null);
    },
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: (event) => onChange(getMovedGainDb(event.y - LABEL_HEIGHT - getPlotY(gainDb))),
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  function changeByStep({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    onChange(roundGain(gainDb + (actionName === 'increment' ? 1 : -1)));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`${frequency} ${prefix}Hz`}
        aria-valuetext={formatGain(shownGainDb)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={changeByStep}
        style={styles.column}
      >
        <Text
          {...LABEL_PROPS}
          color={shownGainDb === 0 ? 'textTertiary' : 'textPrimary'}
          style={styles.label}
        >
          {formatSignedNumber(shownGainDb)}
        </Text>
        <View style={styles.track} />
        <Text {...LABEL_PROPS} color="textSecondary" style={styles.label}>
          {`${frequency}${prefix}`}
        </Text>
        <View
          style={[
            styles.thumb,
            draggedGainDb !== null && styles.draggedThumb,
            { top: LABEL_HEIGHT + getPlotY(shownGainDb) - THUMB_SIZE / 2, borderColor: color },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((palette) => ({
  column: { flex: 1, alignItems: 'center' },
  label: {
    width: 36,
    height: LABEL_HEIGHT,
    lineHeight: LABEL_HEIGHT,
    pointerEvents: 'none',
  },
  track: {
    width: 4,
    height: PLOT_HEIGHT - 2 * PLOT_INSET,
    marginVertical: PLOT_INSET,
    borderRadius: radius.pill,
    backgroundColor: palette.pressed,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    backgroundColor: palette.surface,
  },
  draggedThumb: { transform: [{ scale: 1.4 }] },
}));
