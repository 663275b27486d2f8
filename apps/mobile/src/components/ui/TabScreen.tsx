import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { ScreenFrame } from './ScreenFrame';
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
  const styles = useStyles();
  const header = (
    <>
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
    </>
  );
  return (
    <ScreenFrame header={header} headerStyle={[styles.header, isScrolled && styles.scrolledHeader]}>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    paddingLeft: spacing.page,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.background,
  },
  scrolledHeader: { borderBottomColor: palette.outline },
  title: { flex: 1 },
}));
