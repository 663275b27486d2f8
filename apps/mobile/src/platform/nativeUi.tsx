import FastImage from '@d11/react-native-fast-image';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ReactNode } from 'react';
import { Appearance, BackHandler, Image, Share, StyleSheet, View } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import NativeLinearGradient from 'react-native-linear-gradient';
import type {
  BlurredImageProps,
  CoverImageProps,
  GradientProps,
  NativeUi,
} from '../hooks/useNativeUi';
import { OutputButton } from './OutputButton';

function CoverImage({ uri, size, onError }: CoverImageProps): ReactNode {
  return <FastImage source={{ uri }} style={{ width: size, height: size }} onError={onError} />;
}

function BlurredImage({ uri, blurRadius }: BlurredImageProps): ReactNode {
  return <Image source={{ uri }} blurRadius={blurRadius} style={StyleSheet.absoluteFill} />;
}

/** On iOS, the library leaves its padding unpainted and offsets its children by it twice. */
function LinearGradient({ style, children, ...gradientProps }: GradientProps): ReactNode {
  return (
    <View style={[styles.gradientFrame, style]}>
      <NativeLinearGradient {...gradientProps} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

export const NATIVE_UI: NativeUi = {
  CoverImage,
  BlurredImage,
  LinearGradient,
  OutputButton,
  triggerHaptic: () => HapticFeedback.trigger('impactLight'),
  setKeepAwake: (isOn) => (isOn ? activateKeepAwake() : deactivateKeepAwake()),
  async shareText(title, text) {
    await Share.share({ title, message: text }, { subject: title });
  },
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      // Stops the event before older listeners and the navigator.
      return true;
    });
    return () => subscription.remove();
  },
};

const styles = StyleSheet.create({
  gradientFrame: { overflow: 'hidden' },
});
