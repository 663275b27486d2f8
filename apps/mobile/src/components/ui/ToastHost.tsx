import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { hasDarkOverlay, useOverlayStore } from '../../stores/overlayStore';
import type { ToastOptions, ToastTone } from '../../stores/toasts';
import { createThemedStyles, ThemeContext } from '../../theme/ThemeContext';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const TONE_ICONS: Record<ToastTone, LucideIcon> = {
  success: CircleCheck,
  info: Info,
  error: CircleAlert,
};

function ToastCard({
  text1,
  isVisible,
  props: { tone = 'success', action },
}: ToastConfigParams<ToastOptions>): ReactNode {
  const styles = useStyles();
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.toast}>
      {/* A toast covers the header's buttons, so a tap dismisses it. */}
      <Pressable accessible={false} onPress={() => Toast.hide()} style={styles.content}>
        <Icon icon={TONE_ICONS[tone]} size={16} color="toastText" />
        <Text variant="secondaryMedium" color="toastText" style={styles.message}>
          {text1}
        </Text>
      </Pressable>
      {action && (
        <ScalePressable disabled={!isVisible} onPress={runAction} style={styles.action}>
          <Text variant="secondaryStrong" color="toastAction">
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  linnet: (params: ToastConfigParams<ToastOptions>) => <ToastCard {...params} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const colorScheme = use(ThemeContext);
  const isAboveDarkOverlay = useOverlayStore(hasDarkOverlay);
  return (
    <ThemeContext value={isAboveDarkOverlay ? 'dark' : colorScheme}>
      <Toast type="linnet" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />
    </ThemeContext>
  );
}

const useStyles = createThemedStyles((palette) => ({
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
