// Usage: npm run -s inspect -- decode FILE OUTPUT_WAV
import { openAsBlob } from 'node:fs';
import { rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { getErrorCode } from '@linnet/core/errors';
import { HEAD_BYTES, readTags } from '@linnet/core/tags';
import { getExtension } from '@linnet/core/text';
import { buildNativeProxy } from '../../mediaProxy/buildNativeProxy';
import { createNativeMediaProxy } from '../../mediaProxy/nativeMediaProxy';

/** Resolves with 0 for unreadable tags, so that the decoder reports its own result. */
async function readDurationMs(path: string): Promise<number> {
  const file = await openAsBlob(path);
  const readRange = async (start: number, end: number): Promise<Uint8Array> =>
    new Uint8Array(await file.slice(start, end).arrayBuffer());
  try {
    const tags = await readTags({
      name: basename(path),
      size: file.size,
      head: await readRange(0, HEAD_BYTES),
      readRange,
      legacyTagEncoding: 'windows-1252',
    });
    return tags.durationMs;
  } catch (error) {
    if (getErrorCode(error) === 'audio_unreadable') return 0;
    throw error;
  }
}

export async function runCommand(args: string[]): Promise<{ outputPath: string; size: number }> {
  const [inputPath, outputPath] = args.map((path) => resolve(path));
  if (inputPath === undefined || outputPath === undefined || args.length > 2) {
    throw new Error('usage: inspect decode FILE OUTPUT_WAV');
  }
  if (inputPath === outputPath) throw new Error('OUTPUT_WAV must differ from FILE');
  if (!(await stat(inputPath)).isFile()) throw new Error(`${inputPath} is not a file`);
  const source = {
    uri: pathToFileURL(inputPath).href,
    serverId: null,
    extension: getExtension(basename(inputPath)),
    decoding: { durationMs: await readDurationMs(inputPath) },
  };

  const proxy = createNativeMediaProxy(await buildNativeProxy());
  const sourceUrl = await proxy.registerSource(source);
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
