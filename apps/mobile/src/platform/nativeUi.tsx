import FastImage from '@d11/react-native-fast-image';
import type { ReactNode } from 'react';
import { BackHandler, Image, StyleSheet } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import NativeLinearGradient from 'react-native-linear-gradient';
import type {
  BlurredImageProps,
  CoverImageProps,
  GradientProps,
  NativeUi,
} from '../hooks/useNativeUi';

function CoverImage({ uri, size, onError }: CoverImageProps): ReactNode {
  return <FastImage source={{ uri }} style={{ width: size, height: size }} onError={onError} />;
}

function BlurredImage({ uri, blurRadius }: BlurredImageProps): ReactNode {
  return <Image source={{ uri }} blurRadius={blurRadius} style={StyleSheet.absoluteFill} />;
}

function LinearGradient(props: GradientProps): ReactNode {
  return <NativeLinearGradient {...props} />;
}

export const NATIVE_UI: NativeUi = {
  CoverImage,
  BlurredImage,
  LinearGradient,
  triggerHaptic: () => HapticFeedback.trigger('impactLight'),
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      // Stops the event before older listeners and the navigator.
      return true;
    });
    return () => subscription.remove();
  },
};
