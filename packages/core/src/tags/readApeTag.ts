import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes, encodeLittleEndian, readLatin1, readLittleEndian } from './bytes/byteArrays';
import { createMemorySource, readAllBytes, sliceSource, type ByteSource } from './bytes/ByteSource';
import { isCueSheetId } from './cue/embeddedSheets';
import { isLyricsId } from './embeddedLyrics';
import type { ParsedTag, Picture } from './ParsedTag';
import { parseMetadata } from './parseMetadata';
import { MAX_ENTRY_COUNT, MAX_LYRICS_BYTES } from './tagLimits';

const SIGNATURE = 'APETAGEX';
const VERSION = 2000;
/** The signature, then 32 bits each of version, size, item count and flags, then 8 zero bytes. */
const FOOTER_BYTES = 32;
const FOOTER_SIZE_OFFSET = 12;
const FOOTER_FLAGS_OFFSET = 20;
const HAS_HEADER_FLAG = 1 << 31;
const IS_HEADER_FLAG = 1 << 29;
/** 32 bits each of value size and flags. The key and a zero byte follow. */
const ITEM_PREFIX_BYTES = 8;
const ITEM_TYPE_MASK = 0b110;
const MAX_KEY_BYTES = 256;
const MAX_FILE_NAME_BYTES = 1024;

interface ApeItem {
  key: string;
  isText: boolean;
  header: Uint8Array;
  value: ByteSource;
}

async function listItems(itemList: ByteSource): Promise<ApeItem[]> {
  const items: ApeItem[] = [];
  let offset = 0;
  while (items.length < MAX_ENTRY_COUNT) {
    const bytes = await itemList.readBytes(offset, ITEM_PREFIX_BYTES + MAX_KEY_BYTES);
    const keyEnd = bytes.indexOf(0, ITEM_PREFIX_BYTES);
    const valueStart = offset + keyEnd + 1;
    const valueSize = readLittleEndian(bytes, 0, 4);
    if (keyEnd <= ITEM_PREFIX_BYTES || valueStart + valueSize > itemList.size) break;
    items.push({
      key: readLatin1(bytes.subarray(ITEM_PREFIX_BYTES, keyEnd)),
      isText: (readLittleEndian(bytes, 4, 4) & ITEM_TYPE_MASK) === 0,
      header: bytes.subarray(0, keyEnd + 1),
      value: sliceSource(itemList, valueStart, valueSize),
    });
    offset = valueStart + valueSize;
  }
  return items;
}

/** Has music-metadata interpret `items`, as a tag that holds nothing else. */
async function parseTextItems(items: readonly ApeItem[]): Promise<ParsedTag> {
  const parts: Uint8Array[] = [];
  for (const { header, value } of items) parts.push(header, await readAllBytes(value));
  const itemList = concatBytes(parts);
  const headerFields = [
    VERSION,
    itemList.length + FOOTER_BYTES,
    items.length,
    IS_HEADER_FLAG,
    0,
    0,
  ];
  const bytes = concatBytes([
    utf8fromStringLoose(SIGNATURE),
    ...headerFields.map((field) => encodeLittleEndian(field, 4)),
    itemList,
  ]);
  const { tag } = await parseMetadata(createMemorySource(bytes));
  return tag;
}

/** The value holds a file name and a zero byte, then the image. */
async function locateFrontCover({ value }: ApeItem): Promise<Picture> {
  const fileNameEnd = (await value.readBytes(0, MAX_FILE_NAME_BYTES)).indexOf(0);
  return { role: 'front', image: sliceSource(value, fileNameEnd + 1) };
}

/** Resolves with null unless `source` ends with an APE tag. */
export async function locateApeTag(
  source: ByteSource,
): Promise<{ offset: number; itemList: ByteSource } | null> {
  const footer = await source.readBytes(Math.max(0, source.size - FOOTER_BYTES), FOOTER_BYTES);
  const tagSize = readLittleEndian(footer, FOOTER_SIZE_OFFSET, 4);
  if (!readLatin1(footer).startsWith(SIGNATURE) || tagSize > source.size) return null;

  const hasHeader = (readLittleEndian(footer, FOOTER_FLAGS_OFFSET, 4) & HAS_HEADER_FLAG) !== 0;
  const itemsOffset = source.size - tagSize;
  return {
    offset: hasHeader ? itemsOffset - FOOTER_BYTES : itemsOffset,
    itemList: sliceSource(source, itemsOffset, tagSize - FOOTER_BYTES),
  };
}

/** Reads the APE tag at the end of `source` without its pictures. Resolves with null without one. */
export async function readApeTag(source: ByteSource): Promise<ParsedTag | null> {
  const tag = await locateApeTag(source);
  if (!tag) return null;

  const items = await listItems(tag.itemList);
  const isOversized = (item: ApeItem): boolean => item.value.size > MAX_LYRICS_BYTES;
  const coverItem = items.find(({ key }) => key.toLowerCase() === 'cover art (front)');
  const oversizedKeys = items.filter(isOversized).map(({ key }) => key);
  const exceededLimits: ParsedTag['exceededLimits'] = [];
  if (oversizedKeys.some(isLyricsId)) exceededLimits.push('lyrics_too_large');
  if (oversizedKeys.some(isCueSheetId)) exceededLimits.push('cue_sheet_too_large');
  return {
    ...(await parseTextItems(items.filter((item) => item.isText && !isOversized(item)))),
    pictures: coverItem ? [await locateFrontCover(coverItem)] : [],
    exceededLimits,
  };
}
