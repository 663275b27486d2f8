import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Draws a line between the header and the content that has scrolled under it. */
  isScrolled?: boolean;
  children: ReactNode;
}

/** A tab's screen, with a large title. */
export function TabScreen({ title, actions, isScrolled, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, isScrolled && styles.scrolledHeader]}>
        <Text
          role="heading"
          variant="largeTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.background,
  },
  scrolledHeader: { borderBottomColor: palette.outline },
  title: { flex: 1 },
}));
