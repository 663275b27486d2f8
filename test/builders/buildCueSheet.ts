import { encodeUint32 } from './buildId3Tag';

/** Maps the title of each track to its INDEX 01, such as "01:30:00". */
export type StartTimesByTitle = Record<string, string>;

export function buildCueFile(name: string, startTimes: StartTimesByTitle, firstTrackNo = 1) {
  const tracks = Object.entries(startTimes).map(
    ([title, time], index) =>
      `  TRACK ${String(firstTrackNo + index).padStart(2, '0')} AUDIO\n    TITLE "${title}"\n    INDEX 01 ${time}\n`,
  );
  return `FILE "${name}" WAVE\n${tracks.join('')}`;
}

/** Builds the sheet of the album Harbor by Ana. */
export function buildCueSheet(imageName: string, startTimes: StartTimesByTitle) {
  return `PERFORMER "Ana"\nTITLE "Harbor"\n${buildCueFile(imageName, startTimes)}`;
}

/** Builds the body of FLAC's CUESHEET block. Each track after the first has a pregap of one frame. */
export function buildFlacCueBlock(startSamples: number[], sampleCount: number) {
  const [headerBytes, leadOutNo, pregapSamples] = [395, 170, 588];
  const encodePosition = (sample: number, number: number, paddingBytes: number) =>
    Buffer.concat([
      Buffer.alloc(4),
      encodeUint32(sample),
      Buffer.of(number),
      Buffer.alloc(paddingBytes),
    ]);
  const encodeTrack = (sample: number, trackNo: number, indexes: Buffer[]) =>
    Buffer.concat([encodePosition(sample, trackNo, 26), Buffer.of(indexes.length), ...indexes]);
  const tracks = startSamples.map((sample, index) => {
    const pregap = Math.min(sample, pregapSamples);
    return encodeTrack(sample - pregap, index + 1, [
      encodePosition(0, 0, 3),
      encodePosition(pregap, 1, 3),
    ]);
  });
  return Buffer.concat([
    Buffer.alloc(headerBytes),
    Buffer.of(tracks.length + 1),
    ...tracks,
    encodeTrack(sampleCount, leadOutNo, []),
  ]);
}
