import NativeOutputSwitcher from '@linnet/platform-modules/NativeOutputSwitcherAndroid';
import MonitorSpeaker from 'lucide-react-native/icons/monitor-speaker';
import type { ReactNode } from 'react';
import {
  Linking,
  Platform,
  requireNativeComponent,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import { IconButton } from '../components/ui/IconButton';
import { showErrorToast } from '../stores/toasts';
import { usePalette } from '../theme/ThemeContext';
import { sizes } from '../theme/tokens';

interface RoutePickerProps extends ViewProps {
  tintColor: string;
  /** The color while audio plays on another device. */
  activeTintColor: string;
}

/** iOS's `AVRoutePickerView`, which draws its own icon and has its own accessibility label. */
const RoutePicker = requireNativeComponent<RoutePickerProps>('LNRoutePicker');

async function showOutputSwitcher(): Promise<void> {
  const isShown = await NativeOutputSwitcher?.showDialog();
  if (!isShown) await Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');
}

export function OutputButton(): ReactNode {
  const { textPrimary, accentText } = usePalette();
  if (Platform.OS === 'ios')
    return (
      <RoutePicker tintColor={textPrimary} activeTintColor={accentText} style={styles.picker} />
    );
  return (
    <IconButton
      icon={MonitorSpeaker}
      label="Audio output"
      onPress={() => void showOutputSwitcher().catch(showErrorToast)}
    />
  );
}

const styles = StyleSheet.create({
  picker: { width: sizes.touchTarget, height: sizes.touchTarget },
});
