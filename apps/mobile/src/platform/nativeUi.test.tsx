import { nativeHapticFeedback } from '../../../../test/libraryFakes/hapticFeedback.fake';
import { nativeKeepAwake } from '../../../../test/libraryFakes/keepAwake.fake';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Appearance, DeviceEventEmitter, Share, Text } from 'react-native';
import { NATIVE_UI } from './nativeUi';

jest.mock('react-native/Libraries/Utilities/Appearance');
// Jest resolves the iOS file, which never emits.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const { BlurredImage, CoverImage, LinearGradient, subscribeToBackButton } = NATIVE_UI;
const COVER_URI = 'file:///artwork/a.jpg';

describe('NATIVE_UI', () => {
  it('reports a cover that fails to load', () => {
    const onError = jest.fn();
    render(<CoverImage uri={COVER_URI} size={52} onError={onError} />);

    fireEvent(screen.UNSAFE_getByType('FastImageView'), 'fastImageError');

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('opens the share sheet with the text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await NATIVE_UI.shareText('Linnet log', 'Probe failed');

    expect(share.mock.calls[0][0]).toEqual({ title: 'Linnet log', message: 'Probe failed' });
  });

  it('blurs an image by blurRadius', () => {
    render(<BlurredImage uri={COVER_URI} blurRadius={30} />);

    expect(screen.root.props).toMatchObject({ source: { uri: COVER_URI }, blurRadius: 30 });
  });

  it('shows the children of a gradient', () => {
    render(
      <LinearGradient colors={['#000000', '#ffffff']}>
        <Text>Tide</Text>
      </LinearGradient>,
    );

    expect(screen.getByText('Tide')).toBeVisible();
  });

  it('gives the native gradient no padding', () => {
    render(<LinearGradient colors={['#000000', '#ffffff']} style={{ padding: 16 }} />);

    expect(screen.UNSAFE_getByType('BVLinearGradient').props.style).not.toHaveProperty('padding');
  });

  it.each([
    ['dark', 'dark'],
    ['light', 'light'],
    ['system', 'unspecified'],
  ])('maps the theme %s to the native color scheme %s', (theme, expectedColorScheme) => {
    NATIVE_UI.setNativeTheme(theme);

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
  });

  it.each([
    [true, 'activate'],
    [false, 'deactivate'],
  ])('maps setKeepAwake(%s) to the native %s', (isOn, methodName) => {
    NATIVE_UI.setKeepAwake(isOn);

    expect(nativeKeepAwake[methodName]).toHaveBeenCalledTimes(1);
  });

  it('triggers a light haptic', () => {
    NATIVE_UI.triggerHaptic();

    expect(nativeHapticFeedback.trigger).toHaveBeenCalledWith('impactLight', expect.anything());
  });

  it('sends Back only to the newest listener', () => {
    const calls = [];
    subscribeToBackButton(() => calls.push('sheet'));
    subscribeToBackButton(() => calls.push('dialog'));

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(calls).toEqual(['dialog']);
  });

  it('sends Back to the older listener after the newest unsubscribes', () => {
    const calls = [];
    subscribeToBackButton(() => calls.push('sheet'));
    const unsubscribe = subscribeToBackButton(() => calls.push('dialog'));
    unsubscribe();

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(calls).toEqual(['sheet']);
  });
});
