export const SAMPLE_RATE = 44_100;

const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
/** Scale degrees of each bar's chord root. */
const CHORD_PROGRESSIONS = [
  [0, 4, 5, 3],
  [5, 3, 0, 4],
  [0, 5, 3, 4],
  [3, 0, 4, 5],
  [0, 2, 3, 3],
];
/** Scale degrees above the chord root, one per eighth note. */
const ARPEGGIOS = [
  [0, 4, 7, 9, 7, 4, 2, 4],
  [0, 2, 4, 7, 8, 7, 4, 2],
  [7, 4, 2, 4, 9, 7, 4, 0],
];
const LOWEST_TONIC_HZ = 196;
const RELEASE_SECONDS = 0.3;

interface Voice {
  gain: number;
  attackSeconds: number;
  decayPerSecond: number;
  overtoneGain: number;
}

const PLUCK: Voice = { gain: 0.2, attackSeconds: 0.006, decayPerSecond: 3, overtoneGain: 0.3 };
const PAD: Voice = { gain: 0.06, attackSeconds: 0.7, decayPerSecond: 0.2, overtoneGain: 0.15 };
const BASS: Voice = { gain: 0.18, attackSeconds: 0.02, decayPerSecond: 0.8, overtoneGain: 0.4 };

function getCyclicElement<Element>(elements: Element[], index: number): Element {
  return elements.at(index % elements.length) as Element;
}

/** Returns mono samples of arpeggios over a chord progression. Equal seeds give equal music. */
export function synthesizeTrack(seed: number, durationSeconds: number): Float32Array {
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE);
  const tonicHz = LOWEST_TONIC_HZ * 2 ** (getCyclicElement([0, 5, 2, 7, 3, 1, 6], seed) / 12);
  const barSeconds = getCyclicElement([2.6, 3.2, 2.2, 2.9], seed);
  const arpeggio = getCyclicElement(ARPEGGIOS, seed);

  function addNote(voice: Voice, degree: number, startSeconds: number): void {
    const octave = Math.floor(degree / MAJOR_SCALE_SEMITONES.length);
    const frequencyHz =
      tonicHz * 2 ** (octave + getCyclicElement(MAJOR_SCALE_SEMITONES, degree) / 12);
    const noteSeconds = barSeconds + RELEASE_SECONDS;
    const noteSamples = samples.subarray(
      Math.round(startSeconds * SAMPLE_RATE),
      Math.round((startSeconds + noteSeconds) * SAMPLE_RATE),
    );
    noteSamples.forEach((sample, index) => {
      const seconds = index / SAMPLE_RATE;
      const phase = 2 * Math.PI * frequencyHz * seconds;
      const decay = Math.exp(-voice.decayPerSecond * seconds);
      const envelope =
        decay *
        Math.min(1, seconds / voice.attackSeconds, (noteSeconds - seconds) / RELEASE_SECONDS);
      noteSamples[index] =
        sample +
        voice.gain *
          envelope *
          (Math.sin(phase) + voice.overtoneGain * decay * Math.sin(2 * phase));
    });
  }

  for (let barIndex = 0; barIndex * barSeconds < durationSeconds; barIndex++) {
    const root = getCyclicElement(getCyclicElement(CHORD_PROGRESSIONS, seed), barIndex);
    const startSeconds = barIndex * barSeconds;
    addNote(BASS, root - MAJOR_SCALE_SEMITONES.length, startSeconds);
    for (const interval of [0, 2, 4]) addNote(PAD, root + interval, startSeconds);
    arpeggio.forEach((interval, index) =>
      addNote(PLUCK, root + interval, startSeconds + (index * barSeconds) / arpeggio.length),
    );
  }
  return samples;
}
