import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Keeps a screen's main action in view below its scrolling content, clear of the mini player. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useContentBottomPadding();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((palette) => ({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.page,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.surface,
    // Separates the footer from a card of the same color that scrolls under it.
    boxShadow: `0 -1px 0 ${palette.outline}`,
  },
}));
