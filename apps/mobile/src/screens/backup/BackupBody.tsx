import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { spacing } from '../../theme/tokens';

interface BackupBodyProps {
  /** The main action, which stays in view. */
  footer: ReactNode;
  children: ReactNode;
}

export function BackupBody({ footer, children }: BackupBodyProps): ReactNode {
  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.page, paddingTop: spacing.sm },
});
