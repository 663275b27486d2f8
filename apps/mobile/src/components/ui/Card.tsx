import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: palette.surface },
}));
