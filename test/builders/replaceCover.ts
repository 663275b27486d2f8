// Each function replaces the cover in a file that ffmpeg wrote, and corrects the sizes around it.
import { spliceMp4Atom } from './buildAudioFiles';
import { encodeUint32, joinBytes } from './buildId3Tag';

export function replaceMp4Cover(file: Buffer, oldCover: Buffer, cover: Uint8Array) {
  const atomPath = ['moov', 'udta', 'meta', 'ilst', 'covr', 'data'];
  return spliceMp4Atom(file, atomPath, file.indexOf(oldCover), oldCover.length, cover);
}

function encodeMatroskaElement(id: string, ...parts: Parameters<typeof joinBytes>) {
  const body = joinBytes(...parts);
  const eightByteSizePrefix = [1, 0, 0, 0];
  return joinBytes(Buffer.from(id, 'hex'), eightByteSizePrefix, encodeUint32(body.length), body);
}

/** Also removes the index, whose offsets would be wrong. */
export function replaceMatroskaCover(file: Buffer, cover: Uint8Array) {
  const ids = { segment: '18538067', info: '1549a966', attachments: '1941a469', tags: '1254c367' };
  const findElement = (id: string) => file.lastIndexOf(id, undefined, 'hex');
  const attachedFile = encodeMatroskaElement(
    '61a7',
    encodeMatroskaElement('466e', 'cover.jpg'),
    encodeMatroskaElement('4660', 'image/jpeg'),
    encodeMatroskaElement('465c', cover),
  );
  return joinBytes(
    file.subarray(0, findElement(ids.segment)),
    encodeMatroskaElement(
      ids.segment,
      file.subarray(findElement(ids.info), findElement(ids.attachments)),
      encodeMatroskaElement(ids.attachments, attachedFile),
      file.subarray(findElement(ids.tags)),
    ),
  );
}
