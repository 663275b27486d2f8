import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { convertWavToApe, convertWavToMusepack, runFfmpeg } from './audioTools';
import { synthesizeDffFile, synthesizeDsfFile } from './dsdFiles';

export const SAMPLE_DIRECTORY = fileURLToPath(
  new URL('../../.cache/sample-audio', import.meta.url),
);

type Encoder = (outputPath: string, durationSeconds: number) => Promise<unknown>;

/** Noise makes every position unique, and its changing level makes the bit rate vary. */
function createFfmpegEncoder(outputOptions: string): Encoder {
  return (outputPath, durationSeconds) => {
    const noise = `anoisesrc=duration=${durationSeconds}:color=brown:sample_rate=44100`;
    const level = "volume='0.4+0.3*sin(t/7)':eval=frame";
    const graph = `${noise}:seed=1[left];${noise}:seed=2[right];[left][right]join,${level}`;
    return runFfmpeg('-filter_complex', graph, outputOptions.split(' '), outputPath);
  };
}

const ENCODERS = {
  'pcm.wav': createFfmpegEncoder('-c pcm_s16le'),
  'pcm.aiff': createFfmpegEncoder('-c pcm_s16be'),
  'mp3.mp3': createFfmpegEncoder('-c libmp3lame'),
  'variable-rate.mp3': createFfmpegEncoder('-c libmp3lame -q:a 4'),
  'aac.m4a': createFfmpegEncoder('-c aac'),
  'alac.m4a': createFfmpegEncoder('-c alac -sample_fmt s16p'),
  'flac.flac': createFfmpegEncoder('-c flac -sample_fmt s16'),
  'vorbis.ogg': createFfmpegEncoder('-c libvorbis'),
  'opus.opus': createFfmpegEncoder('-c libopus'),
  'wavpack.wv': createFfmpegEncoder('-c wavpack -sample_fmt s16p'),
  '24-bit-96k.wv': createFfmpegEncoder('-c wavpack -sample_fmt s32p -ar 96000'),
  '384k.wv': createFfmpegEncoder('-c wavpack -sample_fmt s16p -ar 384000'),
  'mono.wv': createFfmpegEncoder('-c wavpack -sample_fmt s16p -ac 1'),
  'surround.wv': createFfmpegEncoder('-c wavpack -sample_fmt s16p -ac 6'),
  'tta.tta': createFfmpegEncoder('-c tta -sample_fmt s16'),
  'wma.wma': createFfmpegEncoder('-c wmav2 -b:a 192k'),
  'flac.mka': createFfmpegEncoder('-c flac -sample_fmt s16'),
  'opus.mka': createFfmpegEncoder('-c libopus'),
  'live.mka': createFfmpegEncoder('-c flac -sample_fmt s16 -live 1'),
  'ape.ape': encodeApe,
  'musepack.mpc': encodeMusepack,
  'dsd.dsf': (outputPath, durationSeconds) =>
    writeFile(outputPath, synthesizeDsfFile(durationSeconds)),
  'dsd.dff': (outputPath, durationSeconds) =>
    writeFile(outputPath, synthesizeDffFile(durationSeconds)),
} satisfies Record<string, Encoder>;

export type SampleName = keyof typeof ENCODERS;

async function encodeApe(outputPath: string, durationSeconds: number): Promise<void> {
  await convertWavToApe(await generateSample('pcm.wav', durationSeconds), outputPath);
}

async function encodeMusepack(outputPath: string, durationSeconds: number): Promise<void> {
  await convertWavToMusepack(await generateSample('pcm.wav', durationSeconds), outputPath);
}

/** Encodes a test signal unless it is cached, and resolves with the file's path. */
export async function generateSample(name: SampleName, durationSeconds: number): Promise<string> {
  const path = join(SAMPLE_DIRECTORY, `${durationSeconds}s-${name}`);
  if (existsSync(path)) return path;
  await mkdir(SAMPLE_DIRECTORY, { recursive: true });
  // Test files run in parallel, so the file appears only when it is complete.
  const temporaryDirectory = await mkdtemp(`${path}-`);
  await ENCODERS[name](join(temporaryDirectory, name), durationSeconds);
  await rename(join(temporaryDirectory, name), path);
  await rm(temporaryDirectory, { recursive: true });
  return path;
}
