import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { spacing } from '../../theme/tokens';

/** The padded, scrolling body of a screen of cards or form fields. */
export function ScrollContent(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const paddingBottom = useContentBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
