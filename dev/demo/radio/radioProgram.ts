import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseBuffer } from 'music-metadata';
import { DEMO_MUSIC_DIRECTORY } from '../demoAlbums';

// The demo MP3 files are MPEG-2 Layer III at 22,050 Hz.
const SAMPLE_RATE = 22_050;
const SAMPLES_PER_FRAME = 576;
const BITRATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const FRAME_SYNC_WORD = 0xfff3;
const ID3_HEADER_LENGTH = 10;
const ID3_SIZE_OFFSET = 6;

export const FRAME_DURATION_MS = (SAMPLES_PER_FRAME / SAMPLE_RATE) * 1000;

/** An endless loop of songs, addressed by MP3 frame. */
export interface RadioProgram {
  readFrames: (startIndex: number, frameCount: number) => Buffer;
  getStreamTitle: (frameIndex: number) => string;
}

function getFrameLength(file: Buffer, offset: number): number {
  const flags = file.readUInt8(offset + 2);
  const bitrateKbps = BITRATES_KBPS[flags >> 4];
  if (file.readUInt16BE(offset) !== FRAME_SYNC_WORD || !bitrateKbps) {
    throw new Error(`no MPEG-2 Layer III frame starts at offset ${offset}`);
  }
  const paddingLength = (flags >> 1) & 1;
  return Math.floor((bitrateKbps * FRAME_DURATION_MS) / 8) + paddingLength;
}

function splitIntoFrames(file: Buffer): Buffer[] {
  const tagSize = file
    .subarray(ID3_SIZE_OFFSET, ID3_HEADER_LENGTH)
    .reduce((size, sevenBits) => (size << 7) | sevenBits, 0);
  const frames: Buffer[] = [];
  let offset = ID3_HEADER_LENGTH + tagSize;
  while (offset < file.length) {
    const frame = file.subarray(offset, offset + getFrameLength(file, offset));
    frames.push(frame);
    offset += frame.length;
  }
  // The first frame is a Xing header, whose duration would make a player end the stream.
  return frames.slice(1);
}

export async function loadRadioProgram(): Promise<RadioProgram> {
  const paths = await readdir(DEMO_MUSIC_DIRECTORY, { recursive: true });
  const frames: { bytes: Buffer; streamTitle: string }[] = [];
  for (const path of paths.filter((candidate) => candidate.endsWith('.mp3')).sort()) {
    const file = await readFile(join(DEMO_MUSIC_DIRECTORY, path));
    const { artist, title } = (await parseBuffer(file, 'audio/mpeg')).common;
    const streamTitle = [artist, title].join(' - ');
    frames.push(...splitIntoFrames(file).map((bytes) => ({ bytes, streamTitle })));
  }

  function getFrame(frameIndex: number): (typeof frames)[number] {
    const frame = frames[frameIndex % frames.length];
    if (!frame) throw new RangeError(`frameIndex must be a whole number, received ${frameIndex}`);
    return frame;
  }

  return {
    readFrames: (startIndex, frameCount) =>
      Buffer.concat(
        Array.from({ length: frameCount }, (_, index) => getFrame(startIndex + index).bytes),
      ),
    getStreamTitle: (frameIndex) => getFrame(frameIndex).streamTitle,
  };
}
