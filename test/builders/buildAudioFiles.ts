// Formats and layouts that no available encoder writes. The files have valid headers and no sound.
import { encodeLittleEndian, joinBytes } from './buildId3Tag';
import { DSD_SAMPLE_RATE, DSF_BLOCK_BYTES, encodeDffFile, encodeDsfFile } from './dsdContainers';

/** A string value is a text item, and bytes are a picture. */
export function buildApeTag(items: Record<string, string | Uint8Array>) {
  const binaryItemFlag = 2;
  const itemList = joinBytes(
    ...Object.entries(items).map(([key, content]) => {
      const isText = typeof content === 'string';
      const value = joinBytes(isText ? '' : 'cover.jpg\0', content);
      const flags = isText ? 0 : binaryItemFlag;
      return joinBytes(
        encodeLittleEndian(value.length),
        encodeLittleEndian(flags),
        key,
        [0],
        value,
      );
    }),
  );
  const footer = {
    version: 2000,
    size: itemList.length + 32,
    itemCount: Object.keys(items).length,
  };
  const footerFields = Object.values(footer).map((field) => encodeLittleEndian(field));
  return joinBytes(itemList, 'APETAGEX', ...footerFields, Buffer.alloc(12));
}

export function buildId3v1Tag({
  title = '' as string | number[],
  artist = '',
  album = '',
  year = '',
  trackNo = 0,
  genreIndex = 255,
}) {
  const padField = (text: string | number[], length: number) =>
    Buffer.concat([joinBytes(text)], length);
  const textFields = [title, artist, album].map((text) => padField(text, 30));
  return joinBytes('TAG', ...textFields, padField(year, 4), padField('', 29), [
    trackNo,
    genreIndex,
  ]);
}

export function buildTakFile({ sampleRate = 44_100, sampleCount = 44_100, bitDepth = 16 } = {}) {
  const streamInfo =
    (BigInt(sampleCount) << 14n) |
    (BigInt(sampleRate - 6000) << 52n) |
    (BigInt(bitDepth - 8) << 70n);
  const blockSize = 13;
  return joinBytes(
    'tBaK',
    [1, blockSize, 0, 0],
    encodeLittleEndian(streamInfo, blockSize),
    Buffer.alloc(64),
  );
}

/** Monkey's Audio 3.97 at 44.1 kHz. A full frame has 294,912 samples. */
export function buildLegacyApeFile({ frameCount = 1, finalFrameSampleCount = 0 }) {
  const shortFields = { version: 3970, compressionLevel: 2000, flags: 0, channelCount: 2 };
  const longFields = {
    sampleRate: 44_100,
    headerBytes: 0,
    trailerBytes: 0,
    frameCount,
    finalFrameSampleCount,
  };
  return joinBytes(
    'MAC ',
    ...Object.values(shortFields).map((field) => encodeLittleEndian(field, 2)),
    ...Object.values(longFields).map((field) => encodeLittleEndian(field)),
  );
}

export function buildDsfFile(durationMs: number, id3Tag?: Uint8Array) {
  const sampleCount = (DSD_SAMPLE_RATE * durationMs) / 1000;
  const audio = Buffer.alloc(Math.ceil(sampleCount / 8 / DSF_BLOCK_BYTES) * DSF_BLOCK_BYTES);
  return encodeDsfFile({ channelCount: 1, audio, id3Tag }, sampleCount);
}

export function buildDffFile(durationMs: number, id3Tag: Uint8Array) {
  const sampleCount = (DSD_SAMPLE_RATE * durationMs) / 1000;
  return encodeDffFile({ channelCount: 1, audio: Buffer.alloc(sampleCount / 8), id3Tag });
}

/** 16-bit mono at 8 kHz, by default 100 ms of silence. `info` holds RIFF INFO values by chunk id. */
export function buildWavFile(
  info: Record<string, string | number[]>,
  id3Tag?: Uint8Array,
  samples: Uint8Array = Buffer.alloc(1600),
) {
  function encodeChunk(id: string, ...parts: Parameters<typeof joinBytes>) {
    const body = joinBytes(...parts);
    return joinBytes(id, encodeLittleEndian(body.length), body, Buffer.alloc(body.length % 2));
  }
  const pcmMono = [1, 0, 1, 0];
  const blockSizeAndBitDepth = [2, 0, 16, 0];
  return encodeChunk(
    'RIFF',
    'WAVE',
    encodeChunk(
      'fmt ',
      pcmMono,
      encodeLittleEndian(8000),
      encodeLittleEndian(16_000),
      blockSizeAndBitDepth,
    ),
    encodeChunk('data', samples),
    encodeChunk(
      'LIST',
      'INFO',
      ...Object.entries(info).map(([id, text]) => encodeChunk(id, text, [0])),
    ),
    id3Tag ? encodeChunk('id3 ', id3Tag) : '',
  );
}

/** Adds a metadata library object with a front cover to the header of `wmaFile`. */
export function addWmaCover(wmaFile: Buffer, image: Uint8Array) {
  const encodeText = (text: string) => Buffer.from(`${text}\0`, 'utf16le');
  const name = encodeText('WM/Picture');
  const picture = joinBytes(
    [3],
    encodeLittleEndian(image.length),
    encodeText('image/jpeg'),
    encodeText(''),
    image,
  );
  const fields = { recordCount: 1, language: 0, stream: 0, nameLength: name.length, dataType: 1 };
  const body = joinBytes(
    ...Object.values(fields).map((field) => encodeLittleEndian(field, 2)),
    encodeLittleEndian(picture.length),
    name,
    picture,
  );
  const metadataLibraryGuid = Buffer.from('941c23449894d149a1411d134e457054', 'hex');
  const object = joinBytes(metadataLibraryGuid, encodeLittleEndian(body.length + 24, 8), body);

  // The object becomes the first one within the header extension.
  const bytes = Buffer.from(wmaFile);
  const extensionOffset = bytes.indexOf('b503bf5f2ea9cf118ee300c00c205365', 0, 'hex');
  const sizeOffsets = {
    header: 16,
    extension: extensionOffset + 16,
    objectList: extensionOffset + 42,
  };
  for (const offset of Object.values(sizeOffsets))
    bytes.writeUInt32LE(bytes.readUInt32LE(offset) + object.length, offset);
  const objectOffset = sizeOffsets.objectList + 4;
  return joinBytes(bytes.subarray(0, objectOffset), object, bytes.subarray(objectOffset));
}

/** Replaces `length` bytes at `offset`, and resizes the atoms of `atomPath`, which contain them. */
export function spliceMp4Atom(
  file: Buffer,
  atomPath: string[],
  offset: number,
  length: number,
  content: Uint8Array,
) {
  const bytes = Buffer.from(file);
  for (const atomType of atomPath) {
    const sizeOffset = bytes.lastIndexOf(atomType, offset) - 4;
    bytes.writeUInt32BE(bytes.readUInt32BE(sizeOffset) + content.length - length, sizeOffset);
  }
  return joinBytes(bytes.subarray(0, offset), content, bytes.subarray(offset + length));
}
