import type { IChapter } from 'music-metadata';
import type { LegacyTagEncoding } from '../../text';
import { readBigEndian } from '../bytes/byteArrays';
import { readAllBytes, sliceSource, type ByteSource } from '../bytes/ByteSource';
import { splitFrames, type Id3Frame } from './id3Frames';
import { parseTextFrames } from './parseTextFrames';

const MAX_HEADER_BYTES = 256;
const FIELD_BYTES = 4;
/** Start time, end time, start offset and end offset. */
const FIELD_COUNT = 4;
const MS_PER_SECOND = 1000;

/** The body holds an id that a zero byte ends, the fields, and frames of its own. */
async function readChapter(
  body: ByteSource,
  version: number,
  encoding: LegacyTagEncoding,
): Promise<IChapter | null> {
  const header = await body.readBytes(0, MAX_HEADER_BYTES);
  const fieldsOffset = header.indexOf(0) + 1;
  const framesOffset = fieldsOffset + FIELD_COUNT * FIELD_BYTES;
  if (fieldsOffset === 0 || framesOffset > header.length) return null;

  const frames = await splitFrames(sliceSource(body, framesOffset), version);
  const titleFrame = frames.find(({ id }) => id === 'TIT2');
  const tag =
    titleFrame &&
    (await parseTextFrames([{ id: 'TIT2', body: await readAllBytes(titleFrame.body) }], encoding));
  return {
    title: tag?.common.title ?? '',
    start: readBigEndian(header, fieldsOffset, FIELD_BYTES),
    timeScale: MS_PER_SECOND,
  };
}

/** Reads the CHAP frames among `frames`, without the picture that each one can hold. */
export async function readChapterFrames(
  frames: readonly Id3Frame[],
  version: number,
  encoding: LegacyTagEncoding,
): Promise<IChapter[]> {
  const chapters: IChapter[] = [];
  for (const { id, body } of frames) {
    const chapter = id === 'CHAP' && (await readChapter(body, version, encoding));
    if (chapter) chapters.push(chapter);
  }
  return chapters;
}
