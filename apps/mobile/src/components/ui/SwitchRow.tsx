import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/ThemeContext';
import { durationsMs, radius } from '../../theme/tokens';
import { CardRow } from './CardRow';

const THUMB_TRAVEL = 18;

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A `CardRow` whose whole area is one switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.press }) },
    ],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <CardRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={track}
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.textTertiary,
  },
  activeTrack: { backgroundColor: palette.buttonBackground },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.buttonText },
}));
