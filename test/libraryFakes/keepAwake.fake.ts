import { installNativeModule } from './nativeBridge';

export const nativeKeepAwake = installNativeModule('ReactNativeKCKeepAwake', {
  activate: jest.fn(),
  deactivate: jest.fn(),
});
