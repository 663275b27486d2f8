// A picture over 64 KiB fits only in the Metadata Library Object. Smaller ones are read with the tags.

import { fromHex, toHex } from '@exodus/bytes/hex.js';
import {
  concatBytes,
  encodeLittleEndian,
  findTextEnd,
  readLatin1,
  readLittleEndian,
} from '../bytes/byteArrays';
import { overwriteBytes, readAllBytes, sliceSource, type ByteSource } from '../bytes/ByteSource';
import { getRoleOfPictureType } from '../embeddedCover';
import type { Picture } from '../ParsedTag';
import { MAX_ENTRY_COUNT } from '../tagLimits';
import type { SeparatedPictures } from './SeparatedPictures';

const GUIDS = {
  header: '3026b2758e66cf11a6d900aa0062ce6c',
  headerExtension: 'b503bf5f2ea9cf118ee300c00c205365',
  metadataLibrary: '941c23449894d149a1411d134e457054',
  padding: '74d40618dfca0945a4ba9aabcb96aae8',
};
/** An object starts with a GUID and 64 bits of size. */
const GUID_BYTES = 16;
const OBJECT_HEADER_BYTES = 24;
const FIRST_CHILD_OFFSETS = { header: 30, headerExtension: 46 };
const RECORD_COUNT_BYTES = 2;
/** 16 bits each of language, stream, name size and value type, then 32 bits of value size. */
const RECORD_HEADER = { size: 12, nameSizeOffset: 4, valueSizeOffset: 8 };
const PICTURE_NAME = 'WM/Picture';
/** The value has 8 bits of picture type and 32 of size, the MIME type, a description and the image. */
const MIME_TYPE_OFFSET = 5;
const MAX_PICTURE_HEADER_BYTES = 2048;

interface AsfObject {
  offset: number;
  size: number;
}

interface AsfRecord {
  name: string;
  content: ByteSource;
  value: ByteSource;
}

async function findObject(
  file: ByteSource,
  parent: AsfObject,
  firstChildOffset: number,
  guid: string,
): Promise<AsfObject | null> {
  const endOffset = Math.min(parent.offset + parent.size, file.size);
  let offset = parent.offset + firstChildOffset;
  for (let count = 0; count < MAX_ENTRY_COUNT && offset < endOffset; count++) {
    const header = await file.readBytes(offset, OBJECT_HEADER_BYTES);
    const size = readLittleEndian(header, GUID_BYTES, 8);
    if (size < OBJECT_HEADER_BYTES || offset + size > endOffset) break;
    if (toHex(header.subarray(0, GUID_BYTES)) === guid) return { offset, size };
    offset += size;
  }
  return null;
}

async function findMetadataLibrary(file: ByteSource): Promise<AsfObject | null> {
  const header = await findObject(file, { offset: 0, size: file.size }, 0, GUIDS.header);
  const extension =
    header && (await findObject(file, header, FIRST_CHILD_OFFSETS.header, GUIDS.headerExtension));
  if (!extension) return null;
  return findObject(file, extension, FIRST_CHILD_OFFSETS.headerExtension, GUIDS.metadataLibrary);
}

async function listRecords(library: ByteSource): Promise<AsfRecord[]> {
  const records: AsfRecord[] = [];
  let offset = OBJECT_HEADER_BYTES + RECORD_COUNT_BYTES;
  while (records.length < MAX_ENTRY_COUNT && offset < library.size) {
    const header = await library.readBytes(offset, RECORD_HEADER.size);
    const nameSize = readLittleEndian(header, RECORD_HEADER.nameSizeOffset, 2);
    const valueOffset = RECORD_HEADER.size + nameSize;
    const size = valueOffset + readLittleEndian(header, RECORD_HEADER.valueSizeOffset, 4);
    if (offset + size > library.size) break;
    const content = sliceSource(library, offset, size);
    // The name is UTF-16, in which an ASCII letter has one zero byte.
    const name = readLatin1(await content.readBytes(RECORD_HEADER.size, nameSize));
    records.push({
      name: name.replace(/\0/g, ''),
      content,
      value: sliceSource(content, valueOffset),
    });
    offset += size;
  }
  return records;
}

async function locatePicture(value: ByteSource): Promise<Picture | null> {
  const header = await value.readBytes(0, MAX_PICTURE_HEADER_BYTES);
  const descriptionOffset = findTextEnd(header, MIME_TYPE_OFFSET, true);
  const imageOffset = descriptionOffset && findTextEnd(header, descriptionOffset, true);
  if (!imageOffset) return null;
  return { role: getRoleOfPictureType(header[0] ?? 0), image: sliceSource(value, imageOffset) };
}

function encodeObjectHeader(guid: string, size: number): Uint8Array {
  return concatBytes([fromHex(guid), encodeLittleEndian(size, 8)]);
}

/** Moves the other records to the start of the library, and declares the rest of it as padding. */
export async function separateAsfPictures(file: ByteSource): Promise<SeparatedPictures> {
  const library = await findMetadataLibrary(file);
  if (!library) return { pictures: [], remainder: file };

  const pictures: Picture[] = [];
  const otherRecords: Uint8Array[] = [];
  for (const record of await listRecords(sliceSource(file, library.offset, library.size))) {
    const picture = record.name === PICTURE_NAME && (await locatePicture(record.value));
    if (picture) pictures.push(picture);
    else otherRecords.push(await readAllBytes(record.content));
  }
  if (pictures.length === 0) return { pictures, remainder: file };

  const recordCount = encodeLittleEndian(otherRecords.length, RECORD_COUNT_BYTES);
  const body = concatBytes([recordCount, ...otherRecords]);
  const librarySize = OBJECT_HEADER_BYTES + body.length;
  const objects = concatBytes([
    encodeObjectHeader(GUIDS.metadataLibrary, librarySize),
    body,
    encodeObjectHeader(GUIDS.padding, library.size - librarySize),
  ]);
  return { pictures, remainder: overwriteBytes(file, library.offset, objects) };
}
