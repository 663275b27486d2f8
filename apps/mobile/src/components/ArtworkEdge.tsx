import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext';

/** Outlines its parent from the inside, so that a white or black cover is distinct from the page. */
export function ArtworkEdge({ borderRadius }: { borderRadius: number }): ReactNode {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.edge, { borderRadius }]} />;
}

const useStyles = createThemedStyles((palette) => ({
  edge: { borderWidth: 1, borderColor: palette.artworkEdge },
}));
