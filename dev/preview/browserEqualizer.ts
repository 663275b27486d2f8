import { getResponseDb } from '@linnet/core/playback';
import { convertDbToFactor } from '../../packages/core/src/playback/sound/leveling';
import { parseEqualizerQuery } from '../mediaProxy/fake/equalizerQuery';

/** Resolves 6 Hz at 48 kHz, and delays the audio by 85 ms. */
const TAP_COUNT = 8192;
const CENTER_TAP = TAP_COUNT / 2;

let sharedContext: AudioContext | undefined;

/** The inverse Fourier transform of the curve, which gives a linear-phase filter like the proxy's. */
function buildImpulseResponse(gainsDb: number[], sampleRate: number): AudioBuffer {
  const cosines = Float64Array.from({ length: TAP_COUNT }, (_, index) =>
    Math.cos((2 * Math.PI * index) / TAP_COUNT),
  );
  const magnitudes = Float64Array.from({ length: CENTER_TAP }, (_, bin) =>
    convertDbToFactor(getResponseDb(gainsDb, (bin * sampleRate) / TAP_COUNT)),
  );
  const buffer = new AudioBuffer({ length: TAP_COUNT, sampleRate });
  const taps = buffer.getChannelData(0);
  for (let lag = 0; lag < CENTER_TAP; lag++) {
    let sum = magnitudes[0] ?? 0;
    for (let bin = 1; bin < CENTER_TAP; bin++)
      sum += 2 * (magnitudes[bin] ?? 0) * (cosines[(bin * lag) % TAP_COUNT] ?? 0);
    taps[CENTER_TAP - lag] = taps[CENTER_TAP + lag] = sum / TAP_COUNT;
  }
  return buffer;
}

/**
 * Equalizes `audio` if `url` names gains, and returns a function that undoes it. Call it before
 * `audio.src` is set. It mutes the element and plays a capture of it, because a
 * MediaElementAudioSourceNode is permanent and would silence later stations without CORS.
 */
export function attachEqualizer(audio: HTMLAudioElement, url: string): (() => void) | null {
  const gainsDb = parseEqualizerQuery(url);
  if (!gainsDb) return null;
  const context = (sharedContext ??= new AudioContext());
  const buffer = buildImpulseResponse(gainsDb, context.sampleRate);
  const filter = new ConvolverNode(context, { buffer, disableNormalization: true });
  const volume = new GainNode(context, { gain: audio.volume });
  const abortController = new AbortController();
  const { signal } = abortController;
  let capture: MediaStreamAudioSourceNode | undefined;

  function startCapture(): void {
    capture = context.createMediaStreamSource(audio.captureStream());
    capture.connect(filter).connect(volume).connect(context.destination);
    audio.muted = true;
    void context.resume();
  }

  audio.crossOrigin = 'anonymous';
  audio.addEventListener('loadedmetadata', startCapture, { once: true, signal });
  audio.addEventListener('volumechange', () => (volume.gain.value = audio.volume), { signal });
  return () => {
    abortController.abort();
    for (const track of capture?.mediaStream.getTracks() ?? []) track.stop();
    volume.disconnect();
    audio.muted = false;
    audio.crossOrigin = null;
  };
}
