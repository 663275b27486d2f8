import { readFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { runCommand } from '../../dev/inspect/commands/decode';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import { createTestDirectory } from '../harness/testDirectory';
import { decodeWithFfmpeg, SAMPLE_SECONDS } from './decodedAudio';

// The sanitized executable is already built, and a second build would take a minute.
vi.mock('../../dev/mediaProxy/buildNativeProxy', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, buildNativeProxy: async () => original.getExecutablePath('sanitized') };
});

it('writes a WAV file with the samples of the input', async () => {
  const inputPath = await generateSample('ape.ape', SAMPLE_SECONDS);
  const outputPath = (await createTestDirectory()).resolvePath('output.wav');

  await runCommand([inputPath, outputPath]);

  expect(decodeWithFfmpeg(outputPath).equals(decodeWithFfmpeg(inputPath))).toBe(true);
});

it('names the failure and leaves no output for a truncated file', async () => {
  const content = await readFile(await generateSample('ape.ape', SAMPLE_SECONDS));
  const { resolvePath, listNames } = await createTestDirectory({
    'song.ape': content.subarray(0, content.length / 2),
  });

  await expect(runCommand([resolvePath('song.ape'), resolvePath('output.wav')])).rejects.toThrow(
    'decode_failed',
  );

  expect(listNames('.')).toEqual(['song.ape']);
});

it('refuses to overwrite its input', async () => {
  await expect(runCommand(['song.wav', './song.wav'])).rejects.toThrow('must differ');
});
