import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { useDragToClose } from './useDragToClose';
import { useOverlay } from './useOverlay';

interface SheetProps {
  title: string;
  /** Replaces the title text in the draggable area. */
  header?: ReactNode;
  /** Gives `children` a fixed, tall area for their own list, instead of scrolling them. */
  isTall?: boolean;
  children: ReactNode;
}

export function Sheet({ title, header, isTall, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { progress, close } = useOverlay();
  const { gesture, offsetY } = useDragToClose();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() + (1 - progress.get()) * sheetHeight.get() }],
  }));
  // At its full height, the sheet shows either all of the screen's title or none of it.
  const paddingTop = insets.top + (isTall ? sizes.header : spacing.md);
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  useBackButton(close);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop }]}>
      <Scrim onPress={close} />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={close}
        onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
        style={[styles.sheet, isTall && [styles.tall, { paddingBottom }], slideStyle]}
      >
        <GestureDetector gesture={gesture}>
          <View style={styles.dragArea}>
            <View style={styles.handle} />
            {header ?? (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {isTall ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.surface,
  },
  tall: { flex: 1 },
  dragArea: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.placeholder,
  },
}));
