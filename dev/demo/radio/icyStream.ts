import type { IncomingMessage, ServerResponse } from 'node:http';
import { FRAME_DURATION_MS, type RadioProgram } from './radioProgram';

/** The number of audio bytes between two metadata blocks. */
const METADATA_INTERVAL_BYTES = 2048;
const METADATA_LENGTH_UNIT_BYTES = 16;
const SEND_INTERVAL_MS = 500;
/** Chromium reads 32 KiB at a time, which is about 20 s at the demo music's bitrate. */
const INITIAL_BURST_MS = 90_000;

function buildMetadataBlock(streamTitle: string): Buffer {
  const text = Buffer.from(`StreamTitle='${streamTitle}';`);
  const unitCount = Math.ceil(text.length / METADATA_LENGTH_UNIT_BYTES);
  return Buffer.concat([Buffer.of(unitCount), text], 1 + unitCount * METADATA_LENGTH_UNIT_BYTES);
}

function getFrameIndex(timeMs: number): number {
  return Math.floor(timeMs / FRAME_DURATION_MS);
}

/** Sends `program` from its start, in real time, until the listener disconnects. */
export function serveIcyStream(
  program: RadioProgram,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const hasMetadata = request.headers['icy-metadata'] === '1';
  const connectedAtMs = performance.now();
  let nextFrameIndex = 0;
  let unsentAudio = Buffer.alloc(0);

  function sendDueAudio(): void {
    const elapsedMs = performance.now() - connectedAtMs;
    const dueFrameCount = getFrameIndex(elapsedMs + INITIAL_BURST_MS) - nextFrameIndex;
    unsentAudio = Buffer.concat([unsentAudio, program.readFrames(nextFrameIndex, dueFrameCount)]);
    nextFrameIndex += dueFrameCount;
    const metadataBlock = buildMetadataBlock(program.getStreamTitle(getFrameIndex(elapsedMs)));
    while (unsentAudio.length >= METADATA_INTERVAL_BYTES) {
      response.write(unsentAudio.subarray(0, METADATA_INTERVAL_BYTES));
      if (hasMetadata) response.write(metadataBlock);
      unsentAudio = unsentAudio.subarray(METADATA_INTERVAL_BYTES);
    }
  }

  response.setHeader('Content-Type', 'audio/mpeg');
  if (hasMetadata) response.setHeader('Icy-MetaInt', METADATA_INTERVAL_BYTES);
  sendDueAudio();
  const timerId = setInterval(sendDueAudio, SEND_INTERVAL_MS);
  response.on('close', () => clearInterval(timerId));
}
