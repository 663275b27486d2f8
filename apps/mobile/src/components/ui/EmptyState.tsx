import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useBottomBarsInset } from '../../hooks/useContentBottomPadding';
import { sizes, spacing } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** On a shorter screen, a full-size icon would push the first button under a toast or the bars. */
const MIN_REGULAR_SCREEN_HEIGHT = 640;

function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT;
}

interface IllustratedStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Takes only the height that it needs, as part of other scrolling content. */
  isInline?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills the rest of a screen. */
export function IllustratedState({
  illustration,
  title,
  message,
  isInline = false,
  children,
}: IllustratedStateProps): ReactNode {
  const paddingBottom = useBottomBarsInset() + sizes.toastClearance;
  const gap = useIsShortScreen() ? spacing.lg : spacing.xl;
  const contentStyle = [styles.content, { gap, paddingTop: gap }];
  const content = (
    <>
      {illustration}
      <View style={styles.labels}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </>
  );
  if (isInline) return <View style={contentStyle}>{content}</View>;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { paddingBottom }]}
    >
      {content}
    </ScrollView>
  );
}

interface EmptyStateProps extends Omit<IllustratedStateProps, 'illustration'> {
  icon: LucideIcon;
  tone?: Tone;
}

/** An `IllustratedState` with an icon on a tinted disc. */
export function EmptyState({ icon, tone, ...props }: EmptyStateProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const hasSpaceForIcon = !(isShortScreen && props.isInline);
  const iconTile = <IconTile icon={icon} size={isShortScreen ? 56 : 80} tone={tone} isRound />;
  return <IllustratedState illustration={hasSpaceForIcon && iconTile} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  labels: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: 290 },
  actions: { minWidth: 220, gap: spacing.md },
});
