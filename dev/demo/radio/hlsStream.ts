import { FRAME_DURATION_MS, type RadioProgram } from './radioProgram';

const FRAMES_PER_SEGMENT = 76;
const SEGMENT_DURATION_SECONDS = (FRAMES_PER_SEGMENT * FRAME_DURATION_MS) / 1000;
const WINDOW_SEGMENT_COUNT = 6;
const TIMESTAMP_CLOCK_HZ = 90_000;
const TIMESTAMP_MODULUS = 2 ** 33;

/** Returns a live media playlist whose window has been sliding for `elapsedMs`. */
export function buildHlsPlaylist(elapsedMs: number): string {
  const firstSequenceNumber = Math.floor(elapsedMs / 1000 / SEGMENT_DURATION_SECONDS);
  const segments = Array.from(
    { length: WINDOW_SEGMENT_COUNT },
    (_, index) =>
      `#EXTINF:${SEGMENT_DURATION_SECONDS.toFixed(6)},\n/segments/${firstSequenceNumber + index}.mp3`,
  );
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${Math.ceil(SEGMENT_DURATION_SECONDS)}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequenceNumber}`,
    ...segments,
    '',
  ].join('\n');
}

/** RFC 8216, section 3.4: a packed audio segment starts with an ID3 tag that holds its time. */
function buildTimestampTag(startSeconds: number): Buffer {
  const timestamp = Buffer.alloc(BigUint64Array.BYTES_PER_ELEMENT);
  timestamp.writeBigUInt64BE(
    BigInt(Math.round(startSeconds * TIMESTAMP_CLOCK_HZ) % TIMESTAMP_MODULUS),
  );
  const payload = [...Buffer.from('com.apple.streaming.transportStreamTimestamp\0'), ...timestamp];
  const frame = [...Buffer.from('PRIV'), 0, 0, 0, payload.length, 0, 0, ...payload];
  return Buffer.from([...Buffer.from('ID3'), 4, 0, 0, 0, 0, 0, frame.length, ...frame]);
}

export function buildHlsSegment(program: RadioProgram, sequenceNumber: number): Buffer {
  return Buffer.concat([
    buildTimestampTag(sequenceNumber * SEGMENT_DURATION_SECONDS),
    program.readFrames(sequenceNumber * FRAMES_PER_SEGMENT, FRAMES_PER_SEGMENT),
  ]);
}
