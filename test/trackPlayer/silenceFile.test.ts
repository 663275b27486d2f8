import { readFile } from 'node:fs/promises';
import { parseBuffer } from 'music-metadata';
import { describe, expect, it } from 'vitest';
import { writeSilenceFile } from '../../apps/mobile/src/platform/trackPlayer/silenceFile';
import { createNodeFileStorage } from '../../dev/node/nodeFileStorage';
import { createTestDirectory } from '../harness/testDirectory';

const WAV_HEADER_BYTES = 44;

async function readSilenceFile() {
  const { rootPath } = await createTestDirectory();
  return readFile(new URL(await writeSilenceFile(createNodeFileStorage(rootPath))));
}

describe('writeSilenceFile', () => {
  it('resolves with the URI of 5 s of PCM audio', async () => {
    const { format } = await parseBuffer(await readSilenceFile());

    expect(format).toMatchObject({
      container: 'WAVE',
      codec: 'PCM',
      sampleRate: 8000,
      bitsPerSample: 16,
      numberOfChannels: 1,
      duration: 5,
    });
  });

  it('writes only samples of 0', async () => {
    const samples = (await readSilenceFile()).subarray(WAV_HEADER_BYTES);

    expect(new Set(samples)).toEqual(new Set([0]));
  });
});
