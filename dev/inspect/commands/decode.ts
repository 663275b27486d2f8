// Usage: npm run -s inspect -- decode FILE OUTPUT_WAV [--track N] [--equalizer=G1,...,G10]
import { rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { isCueSheetName } from '@linnet/core/tags';
import { buildNativeProxy } from '../../mediaProxy/buildNativeProxy';
import { createNativeMediaProxy } from '../../mediaProxy/nativeMediaProxy';
import { describeAudioFile, describeCueTrack } from '../decodingSource';
import { parseEqualizerOption } from '../parseEqualizerOption';

export async function runCommand(args: string[]): Promise<{ outputPath: string; size: number }> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { track: { type: 'string' }, equalizer: { type: 'string' } },
  });
  const equalizerGainsDb = parseEqualizerOption(values.equalizer);
  const [inputPath, outputPath] = positionals.map((path) => resolve(path));
  if (inputPath === undefined || outputPath === undefined || positionals.length > 2) {
    throw new Error('usage: inspect decode FILE OUTPUT_WAV [--track N] [--equalizer=G1,...,G10]');
  }
  if (inputPath === outputPath) throw new Error('OUTPUT_WAV must differ from FILE');
  if (!(await stat(inputPath)).isFile()) throw new Error(`${inputPath} is not a file`);
  if (isCueSheetName(basename(inputPath)) === (values.track === undefined))
    throw new Error('--track N is required for a CUE sheet, and allowed for no other FILE');
  const source =
    values.track === undefined
      ? await describeAudioFile(inputPath)
      : await describeCueTrack(inputPath, Number(values.track));
  if (source.uri === pathToFileURL(outputPath).href)
    throw new Error('OUTPUT_WAV must differ from the image of FILE');

  const proxy = createNativeMediaProxy(await buildNativeProxy());
  const decoding = { ...source.decoding, equalizerGainsDb };
  const sourceUrl = await proxy.registerSource({ ...source, decoding });
  const partialPath = `${outputPath}.${process.pid}.partial`;
  try {
    const response = await fetch(sourceUrl);
    if (!response.ok || !response.body) throw new Error(`the proxy answered ${response.status}`);
    await writeFile(partialPath, response.body);
    await rename(partialPath, outputPath);
  } catch (cause) {
    const failure = await proxy.getSourceFailure(sourceUrl);
    if (!failure) throw cause;
    throw new Error(`decoding ${inputPath} failed with ${failure.code}`, { cause });
  } finally {
    await proxy.close();
    await rm(partialPath, { force: true });
  }
  return { outputPath, size: (await stat(outputPath)).size };
}
