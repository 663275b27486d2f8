import { createTrackPlayerAdapter } from '../../apps/mobile/src/platform/trackPlayer/trackPlayerAdapter';
import { DEV_DEVICE_INFO } from '../../dev/deviceInfo.fake';
import { resetNativePlayer } from '../libraryFakes/trackPlayer.fake';
import { createTestPlayback } from '../harness/testPlayback';

export const SILENCE_URI = 'file:///silence.wav';

/** Runs core and the phone adapter with no screen. The test file must mock track player. */
export async function startPhonePlayback(operatingSystem: 'android' | 'ios') {
  const native = resetNativePlayer(operatingSystem);
  const app = await createTestPlayback({
    audioPlayer: createTrackPlayerAdapter(operatingSystem, async () => SILENCE_URI),
    deviceInfo: { ...DEV_DEVICE_INFO, operatingSystem },
  });

  function getAudibleTitle() {
    const track = native.getAudibleTrack();
    return track && track.url !== SILENCE_URI ? track.title : null;
  }

  const listQueuedItems = () => native.queue.filter(({ url }) => url !== SILENCE_URI);
  return { ...app, native, getAudibleTitle, listQueuedItems };
}
