import { openAsBlob } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { getErrorCode } from '@linnet/core/errors';
import type { ProxyDecoding, ProxySource } from '@linnet/core/platform';
import { isSystemName } from '@linnet/core/sources';
import {
  findSheetFile,
  getImageKey,
  HEAD_BYTES,
  MAX_CUE_SHEET_BYTES,
  parseCueSheet,
  readTags,
  splitImage,
  type AudioTags,
} from '@linnet/core/tags';
import { decodeText, getExtension, isAudioFileName } from '@linnet/core/text';
import { getProxyDecoding } from '../../packages/core/src/playback/sources/proxyDecoding';

async function readFileTags(path: string): Promise<AudioTags> {
  const file = await openAsBlob(path);
  const readRange = async (start: number, end: number): Promise<Uint8Array> =>
    new Uint8Array(await file.slice(start, end).arrayBuffer());
  return readTags({
    name: basename(path),
    size: file.size,
    head: await readRange(0, HEAD_BYTES),
    readRange,
    legacyTagEncoding: 'windows-1252',
  });
}

function describeSource(
  path: string,
  decoding: ProxyDecoding,
): ProxySource & { decoding: ProxyDecoding } {
  const uri = pathToFileURL(path).href;
  return { uri, serverId: null, extension: getExtension(basename(path)), decoding };
}

type DecodingSource = ReturnType<typeof describeSource>;

/** Unreadable tags give the duration 0, so that the decoder reports its own result. */
export async function describeAudioFile(path: string): Promise<DecodingSource> {
  const { durationMs } = await readFileTags(path).catch((error: unknown) => {
    if (getErrorCode(error) === 'audio_unreadable') return { durationMs: 0 };
    throw error;
  });
  return describeSource(path, { durationMs });
}

/** Finds the image of track `trackNo` beside the sheet, as a scan does. */
export async function describeCueTrack(
  sheetPath: string,
  trackNo: number,
): Promise<DecodingSource> {
  if ((await stat(sheetPath)).size > MAX_CUE_SHEET_BYTES)
    throw new Error(`${sheetPath} is larger than ${MAX_CUE_SHEET_BYTES} bytes`);
  const sheet = parseCueSheet(decodeText(await readFile(sheetPath)));
  const file = sheet.files.find(({ tracks }) => tracks.some((track) => track.trackNo === trackNo));
  if (!file) throw new Error(`${sheetPath} has no audio track ${trackNo}`);

  const audioNames = (await readdir(dirname(sheetPath))).filter(
    (name) => isAudioFileName(name) && !isSystemName(name),
  );
  const imageKeys = new Set(audioNames.map(getImageKey));
  const imageName =
    audioNames.find((name) => name === file.name) ??
    audioNames.find((name) => findSheetFile(sheet, basename(sheetPath), name, imageKeys) === file);
  if (imageName === undefined) throw new Error(`"${file.name}" is not beside ${sheetPath}`);

  const imagePath = join(dirname(sheetPath), imageName);
  const track = splitImage(await readFileTags(imagePath), sheet, file).find(
    ({ tags }) => tags.trackNo === trackNo,
  );
  if (!track) throw new Error(`${imagePath} has no track ${trackNo}`);
  return describeSource(imagePath, getProxyDecoding({ ...track.tags, ...track.range }));
}
