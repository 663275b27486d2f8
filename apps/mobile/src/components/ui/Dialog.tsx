import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { useOverlay } from './useOverlay';

const INITIAL_SCALE = 0.94;
const BUTTON_PADDING = spacing.xs;

interface DialogProps {
  title: string;
  message?: string;
  /** Its `onPress` closes the dialog itself, with `useOverlay`. */
  confirmButton: ButtonProps;
  cancelLabel?: string;
  children?: ReactNode;
}

/** A press outside does not close a dialog, so typed text is never lost by accident. */
export function Dialog({
  title,
  message,
  confirmButton,
  cancelLabel = 'Cancel',
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { progress, close } = useOverlay();
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [INITIAL_SCALE, 1]) }],
  }));
  useBackButton(close);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
      <Scrim onPress={undefined} />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={close}
        style={[styles.dialog, zoomStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="hero">
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button label={cancelLabel} onPress={close} style={styles.button} />
          <Button variant="filled" {...confirmButton} style={styles.button} />
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.xl,
    marginVertical: spacing.xs,
    padding: spacing.page,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.md },
  // Two equal pills, which stack when a label needs more than half of the width.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    margin: -BUTTON_PADDING,
    marginTop: spacing.page - BUTTON_PADDING,
  },
  button: { flexGrow: 1, minWidth: '50%', padding: BUTTON_PADDING },
}));
