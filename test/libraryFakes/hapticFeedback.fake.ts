import { installNativeModule } from './nativeBridge';

export const nativeHapticFeedback = installNativeModule('RNHapticFeedback', { trigger: jest.fn() });
