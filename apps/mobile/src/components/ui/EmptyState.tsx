import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { spacing } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { IconTile } from './IconTile';
import { Text } from './Text';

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
  const paddingBottom = useContentBottomPadding() + spacing.xxxl;
  const content = (
    <>
      {illustration}
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </>
  );
  if (isInline) return <View style={styles.content}>{content}</View>;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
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
  return (
    <IllustratedState
      illustration={<IconTile icon={icon} size={80} tone={tone} isRound />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  title: { marginTop: spacing.page },
  message: { maxWidth: 290, marginTop: spacing.sm },
  actions: { minWidth: 220, gap: spacing.md, marginTop: spacing.xl },
});
