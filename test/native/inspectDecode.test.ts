import { readFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { runCommand } from '../../dev/inspect/commands/decode';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import { buildCueSheet } from '../builders/buildCueSheet';
import { createTestDirectory } from '../harness/testDirectory';
import { decodeWithFfmpeg, SAMPLE_SECONDS } from './decodedAudio';
import { measureToneGainDb, writeTones } from './testTones';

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

it('applies --equalizer with the automatic preamp', async () => {
  const inputPath = await writeTones([1000]);
  const outputPath = (await createTestDirectory()).resolvePath('output.wav');

  await runCommand([inputPath, outputPath, '--equalizer=-3,6,0,0,0,2,0,0,0,0']);

  expect(measureToneGainDb(decodeWithFfmpeg(outputPath), 1000)).toBeCloseTo(-4, 1);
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

async function createImageDirectory() {
  return createTestDirectory({
    'a.wav': await readFile(await generateSample('pcm.wav', SAMPLE_SECONDS)),
    'a.cue': buildCueSheet('a.ape', { Dawn: '00:00:00', Noon: '00:02:00', Tide: '00:05:00' }),
  });
}

it('writes the samples of one CUE track', async () => {
  const { resolvePath } = await createImageDirectory();
  const bytesPerSecond = 176_400;

  await runCommand([resolvePath('a.cue'), resolvePath('output.wav'), '--track', '2']);

  const expected = decodeWithFfmpeg(resolvePath('a.wav')).subarray(
    2 * bytesPerSecond,
    5 * bytesPerSecond,
  );
  expect(decodeWithFfmpeg(resolvePath('output.wav')).equals(expected)).toBe(true);
});

it.each([
  ['output.wav', [], '--track N is required'],
  ['output.wav', ['--track', '4'], 'no audio track 4'],
  ['a.wav', ['--track', '1'], 'must differ from the image'],
])('rejects a sheet with the output %s and %j', async (outputName, options, message) => {
  const { resolvePath } = await createImageDirectory();

  await expect(
    runCommand([resolvePath('a.cue'), resolvePath(outputName), ...options]),
  ).rejects.toThrow(message);
});
