import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useBottomBarsInset } from '../../hooks/useContentBottomPadding';
import { getTopmostOverlay, useOverlayStore } from '../../stores/overlayStore';
import type { ToastOptions, ToastTone } from '../../stores/toasts';
import { createThemedStyles, ThemeContext } from '../../theme/ThemeContext';
import { durationsMs, radius, shadows, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const TONE_ICONS: Record<ToastTone, LucideIcon> = {
  success: CircleCheck,
  info: Info,
  error: CircleAlert,
};

/** A toast moves like a sheet, without the bounce of the library's default spring. */
const ANIMATION_CONFIG = {
  enter: { type: 'timing', duration: durationsMs.open },
  exit: { type: 'timing', duration: durationsMs.close },
} as const;

function ToastCard({
  text1,
  isVisible,
  props: { tone = 'success', action },
  onHeightChange,
}: ToastConfigParams<ToastOptions> & { onHeightChange: (height: number) => void }): ReactNode {
  const styles = useStyles();
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.toast, !isVisible && styles.hidden]}
    >
      <Pressable accessible={false} onPress={() => Toast.hide()} style={styles.content}>
        <Icon icon={TONE_ICONS[tone]} size={16} color="toastText" />
        <Text variant="secondaryMedium" color="toastText" style={styles.message}>
          {text1}
        </Text>
      </Pressable>
      {action && (
        <ScalePressable onPress={isVisible ? runAction : undefined} style={styles.action}>
          <Text variant="secondaryStrong" color="toastAction">
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

interface ToastHostProps {
  /** True for a form or the paywall, whose buttons are at the bottom. */
  isFullScreen: boolean;
}

/**
 * Shows toasts above the mini player. Where the bottom of the window holds buttons, it shows them
 * below the header, or above an open sheet.
 */
export function ToastHost({ isFullScreen }: ToastHostProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const colorScheme = use(ThemeContext);
  const marginBottom = useBottomBarsInset();
  const topmostOverlay = useOverlayStore(getTopmostOverlay);
  const [toastHeight, setToastHeight] = useState(0);
  const isAboveSheet = topmostOverlay && !topmostOverlay.isNowPlaying;
  const top = insets.top + (isAboveSheet ? spacing.xs : sizes.header);
  // The library fixes a toast's position when it is shown, so the area around it moves instead.
  const areaStyle =
    topmostOverlay || isFullScreen ? { height: top + toastHeight } : { flex: 1, marginBottom };
  const config: ToastConfig = {
    linnet: (params: ToastConfigParams<ToastOptions>) => (
      <ToastCard {...params} onHeightChange={setToastHeight} />
    ),
  };
  return (
    <ThemeContext value={topmostOverlay?.isDark ? 'dark' : colorScheme}>
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.area]}>
        <View style={[styles.area, areaStyle]}>
          <Toast
            type="linnet"
            config={config}
            animationConfig={ANIMATION_CONFIG}
            position="bottom"
            bottomOffset={0}
            avoidKeyboard={false}
          />
        </View>
      </KeyboardAvoidingView>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles((palette) => ({
  area: { pointerEvents: 'box-none' },
  // A hidden toast is transparent, but stays over the mini player.
  hidden: { pointerEvents: 'none' },
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    backgroundColor: palette.toastBackground,
    boxShadow: shadows.floating,
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.lg,
  },
}));
