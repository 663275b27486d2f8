import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_CORNER_RATIO, ICON_MARK_RATIO, MARK_PATH, MARK_SIZE } from '../theme/appMark';
import { PALETTES } from '../theme/palettes';

interface AppMarkProps {
  size: number;
}

/** The white bird alone, for a green or dark background. */
export function AppMark({ size }: AppMarkProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      <Path d={MARK_PATH} fill={PALETTES.light.buttonText} fillRule="evenodd" />
    </Svg>
  );
}

/** The launcher icon, which is the same in both appearances. */
export function AppIcon({ size }: AppMarkProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * ICON_CORNER_RATIO };
  return (
    <View style={[styles.icon, shape]}>
      <AppMark size={size * ICON_MARK_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderCurve: 'continuous',
    backgroundColor: PALETTES.light.buttonBackground,
  },
});
