import { createTrackPlayerAdapter } from '../../apps/mobile/src/platform/trackPlayer/trackPlayerAdapter';
import { DEV_DEVICE_INFO } from '../../dev/deviceInfo.fake';
import { resetNativePlayer } from '../libraryFakes/trackPlayer.fake';
import { createTestPlayback } from '../harness/testPlayback';

/** Runs core and the phone adapter with no screen. The test file must mock track player. */
export async function startPhonePlayback(operatingSystem: 'android' | 'ios') {
  const native = resetNativePlayer(operatingSystem);
  const app = await createTestPlayback({
    audioPlayer: createTrackPlayerAdapter(operatingSystem),
    deviceInfo: { ...DEV_DEVICE_INFO, operatingSystem },
  });
  return { ...app, native, getAudibleTitle: () => native.getAudibleTrack()?.title ?? null };
}
