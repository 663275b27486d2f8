import { encodeComments, encodeFlacPicture, type FlacTags } from './buildFlacFile';
import { encodeLittleEndian, joinBytes } from './buildId3Tag';

const PAGE_HEADER_BYTES = 27;
const PAGE_OFFSETS = { flags: 5, pageNumber: 18 };
const FULL_SEGMENT_BYTES = 255;

export function encodePictureComment(image: Uint8Array) {
  return encodeFlacPicture(image).toString('base64');
}

function splitPages(file: Buffer) {
  const pages: Buffer[] = [];
  for (let rest = file; rest.length > 0; rest = rest.subarray(pages[pages.length - 1].length)) {
    const segmentSizes = rest.subarray(PAGE_HEADER_BYTES).subarray(0, rest[PAGE_HEADER_BYTES - 1]);
    const size = segmentSizes.reduce((sum, bytes) => sum + 1 + bytes, PAGE_HEADER_BYTES);
    pages.push(Buffer.from(rest.subarray(0, size)));
  }
  return pages;
}

function splitSegments(packet: Buffer) {
  return Array.from({ length: Math.floor(packet.length / FULL_SEGMENT_BYTES) + 1 }, (_, index) =>
    packet.subarray(index * FULL_SEGMENT_BYTES, (index + 1) * FULL_SEGMENT_BYTES),
  );
}

function encodePage(template: Buffer, segments: Buffer[]) {
  const sizes = segments.map(({ length }) => length);
  const header = template.subarray(0, PAGE_HEADER_BYTES - 1);
  return joinBytes(header, [sizes.length], sizes, Buffer.concat(segments));
}

/** The new page repeats the header of the last one, so the duration stays the same. */
export function appendOggAudioPage(file: Buffer, packet: Buffer) {
  const lastPage = file.subarray(file.lastIndexOf('OggS'));
  return joinBytes(file, encodePage(lastPage, splitSegments(packet)));
}

/**
 * Replaces the comments of a Vorbis or Opus file whose headers fill two pages. The new pages take
 * their segment counts from `segmentCounts` in turn. Page checksums are not computed.
 */
export function replaceOggComments(file: Buffer, tags: FlacTags, segmentCounts = [255]) {
  const [firstPage, commentPage, ...audioPages] = splitPages(file);
  const isVorbis = firstPage.includes('vorbis');
  const packets = isVorbis
    ? [
        joinBytes('\x03vorbis', encodeComments(tags), [1]),
        commentPage.subarray(commentPage.indexOf('\x05vorbis')),
      ]
    : [joinBytes('OpusTags', encodeComments(tags))];

  const segments = packets.flatMap(splitSegments);
  const headerPages: Buffer[] = [];
  for (let start = 0; start < segments.length;) {
    const count = segmentCounts[headerPages.length % segmentCounts.length];
    const page = encodePage(commentPage, segments.slice(start, start + count));
    page[PAGE_OFFSETS.flags] = Number(segments[start - 1]?.length === FULL_SEGMENT_BYTES);
    headerPages.push(page);
    start += count;
  }
  const pages = [firstPage, ...headerPages, ...audioPages];
  pages.forEach((page, index) => page.set(encodeLittleEndian(index), PAGE_OFFSETS.pageNumber));
  return Buffer.concat(pages);
}
