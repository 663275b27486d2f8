import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastOptions, ToastTone } from '../../stores/toasts';
import { createThemedStyles } from '../../theme/ThemeContext';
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
      <Icon icon={TONE_ICONS[tone]} size={16} color="toastText" />
      <Text variant="secondaryMedium" color="toastText" style={styles.message}>
        {text1}
      </Text>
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
  return <Toast type="linnet" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.toastBackground,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
