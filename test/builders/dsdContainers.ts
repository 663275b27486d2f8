import { encodeLittleEndian, encodeUint32, joinBytes } from './buildId3Tag';

export const DSD_SAMPLE_RATE = 2_822_400;
export const DSF_BLOCK_BYTES = 4096;
const DSF_CHUNK_HEADER_BYTES = 12;
const DSF_FIRST_CHUNK_BYTES = 28;
const DFF_CHANNEL_IDS = { 1: 'C   ', 2: 'SLFTSRGT' };
const DFF_VERSION = [1, 5, 0, 0];

interface DsdContent {
  channelCount: 1 | 2;
  /** DSF interleaves the channels in blocks of `DSF_BLOCK_BYTES`, and DFF byte by byte. */
  audio: Uint8Array;
  id3Tag?: Uint8Array;
}

export function encodeDsfFile({ channelCount, audio, id3Tag }: DsdContent, sampleCount: number) {
  const encodeChunk = (id: string, body: Uint8Array) =>
    joinBytes(id, encodeLittleEndian(body.length + DSF_CHUNK_HEADER_BYTES, 8), body);
  const format = {
    version: 1,
    id: 0,
    channelType: channelCount,
    channelCount,
    sampleRate: DSD_SAMPLE_RATE,
    bitDepth: 1,
  };
  const formatBody = joinBytes(
    ...Object.values(format).map((field) => encodeLittleEndian(field)),
    encodeLittleEndian(sampleCount, 8),
    encodeLittleEndian(DSF_BLOCK_BYTES, 8),
  );
  const chunks = joinBytes(encodeChunk('fmt ', formatBody), encodeChunk('data', audio));
  const tagOffset = DSF_FIRST_CHUNK_BYTES + chunks.length;
  const fileSize = encodeLittleEndian(tagOffset + (id3Tag?.length ?? 0), 8);
  const tagPointer = encodeLittleEndian(id3Tag ? tagOffset : 0, 8);
  return joinBytes(encodeChunk('DSD ', joinBytes(fileSize, tagPointer)), chunks, id3Tag ?? '');
}

export function encodeDffFile({ channelCount, audio, id3Tag }: DsdContent) {
  function encodeChunk(id: string, ...parts: Parameters<typeof joinBytes>) {
    const body = joinBytes(...parts);
    const size = encodeLittleEndian(body.length, 8).reverse();
    return joinBytes(id, size, body, Buffer.alloc(body.length % 2));
  }
  const properties = [
    encodeChunk('FS  ', encodeUint32(DSD_SAMPLE_RATE)),
    encodeChunk('CHNL', [0, channelCount], DFF_CHANNEL_IDS[channelCount]),
    encodeChunk('CMPR', 'DSD ', ['not compressed'.length], 'not compressed\0'),
  ];
  return encodeChunk(
    'FRM8',
    'DSD ',
    encodeChunk('FVER', DFF_VERSION),
    encodeChunk('PROP', 'SND ', ...properties),
    encodeChunk('DSD ', audio),
    id3Tag ? encodeChunk('ID3 ', id3Tag) : '',
  );
}
