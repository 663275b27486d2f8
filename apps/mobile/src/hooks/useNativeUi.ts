import type { Settings } from '@linnet/core/settings';
import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CoverImageProps {
  uri: string;
  size: number;
  onError: () => void;
}

/** The image covers its parent, which must clip its content. */
export interface BlurredImageProps {
  uri: string;
  blurRadius: number;
}

export interface GradientProps {
  colors: string[];
  locations?: number[];
  /** Fractions of the view's size. The default direction is top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The parts of the UI that need a native library. The entry point provides them. */
export interface NativeUi {
  CoverImage: ComponentType<CoverImageProps>;
  BlurredImage: ComponentType<BlurredImageProps>;
  LinearGradient: ComponentType<GradientProps>;
  /** Opens the system's list of speakers and headphones. It fills one touch target. */
  OutputButton: ComponentType;
  triggerHaptic: () => void;
  /** While on, the display does not dim or lock by itself. */
  setKeepAwake: (isOn: boolean) => void;
  /** Opens the system's share sheet. */
  shareText: (title: string, text: string) => Promise<void>;
  /** Applies `theme` to what the OS draws, such as pickers, text menus and the navigation bar. */
  setNativeTheme: (theme: Settings['theme']) => void;
  /** The newest listener receives Android's Back button. Returns a function that unsubscribes. */
  subscribeToBackButton: (listener: () => void) => () => void;
}

export const NativeUiContext = createContext<NativeUi | null>(null);

export function useNativeUi(): NativeUi {
  const nativeUi = use(NativeUiContext);
  if (!nativeUi) throw new Error('useNativeUi requires a NativeUiContext ancestor');
  return nativeUi;
}
