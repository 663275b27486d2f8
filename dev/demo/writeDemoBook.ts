import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { formatChapterMetadata, getMetadataArguments, runFfmpeg } from '../sampleAudio/audioTools';
import { DEMO_MUSIC_DIRECTORY } from './demoAlbums';
import { drawCover } from './drawCovers';

const TITLE = 'The Keeper of Gull Rock';
const AUTHOR = 'Maren Holt';
/** `durationMs` is a little longer than `text` takes to say. */
const CHAPTERS = [
  {
    title: 'The Supply Boat',
    durationMs: 16_000,
    text: 'The supply boat came on the first Monday of every month. It brought flour, lamp oil and one newspaper. In October it also brought Edith, who had answered an advertisement that nobody else had wanted. She carried her own trunk up the steps.',
  },
  {
    title: 'Ninety-Four Steps',
    durationMs: 23_000,
    text: 'There were ninety four steps to the lamp, and by the end of the week she knew each one by its sound. She polished the lens in the morning. She wound the clockwork at dusk, and again at midnight. In between she wrote down the weather, and the names of the ships that passed. The last keeper had left her a kettle, a coat, and a gull that expected breakfast.',
  },
  {
    title: 'Fog',
    durationMs: 11_000,
    text: 'In November the fog arrived, and it stayed for nine days. Edith rang the bell every two minutes. On the ninth night, another bell answered.',
  },
  {
    title: 'A Bell Across the Water',
    durationMs: 18_000,
    text: 'It was a fishing boat with a broken rudder and three brothers aboard. She rang, they rang, and little by little the sound led them around the reef and up to the landing. They ate all of her bread, mended her roof, and argued until morning about which of them had been steering.',
  },
  {
    title: 'Spring Tide',
    durationMs: 13_000,
    text: 'When spring came, the harbor office offered her a desk in town, with a stove and a window. Edith read the letter twice. Then she ordered more flour, and went up to light the lamp.',
  },
];

/** Returns a filter graph that speaks each chapter, and joins them as the output `[book]`. */
function buildNarrationGraph(): string {
  const chains = CHAPTERS.map(
    ({ title, text, durationMs }, index) =>
      `flite=voice=slt:text='${title}. ${text}',apad,atrim=duration=${durationMs}ms[c${index}];`,
  );
  const inputs = CHAPTERS.map((_, index) => `[c${index}]`);
  return `${chains.join('')}${inputs.join('')}concat=n=${CHAPTERS.length}:v=0:a=1[book]`;
}

/** Writes an invented audiobook with chapters. Requires an ffmpeg with the flite speech filter. */
export async function writeDemoBook(): Promise<void> {
  const workDirectory = await mkdtemp(join(tmpdir(), 'linnet-book-'));
  const coverPath = join(workDirectory, 'cover.jpg');
  const chaptersPath = join(workDirectory, 'chapters.txt');
  const outputDirectory = join(DEMO_MUSIC_DIRECTORY, AUTHOR);
  await mkdir(outputDirectory, { recursive: true });
  await sharp(Buffer.from(drawCover('lighthouse'))).toFile(coverPath);
  await writeFile(chaptersPath, formatChapterMetadata(CHAPTERS));
  await runFfmpeg(
    ['-i', chaptersPath, '-i', coverPath, '-filter_complex', buildNarrationGraph()],
    '-map [book] -map 1 -c:v copy -disposition:v attached_pic -c:a aac -b:a 20k'.split(' '),
    getMetadataArguments({
      title: TITLE,
      album: TITLE,
      artist: AUTHOR,
      genre: 'Audiobook',
      date: 2019,
    }),
    ['-fflags', '+bitexact', join(outputDirectory, `${TITLE}.m4b`)],
  );
  await rm(workDirectory, { recursive: true });
}
