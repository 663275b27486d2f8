import { describe, expect, it } from 'vitest';
import { encodeText } from '../../../../test/builders/encodeText';
import { decodeText } from './decodeText';

const LYRICS = [
  ['windows-1250', 'Żółta łódź płynie przez śpiące miasto\nKsiężyc świeci nad cichą wodą'],
  ['windows-1251', 'Жёлтая лодка плывёт через спящий город\nЛуна светит над тихой водой'],
  ['windows-1252', 'Près du café, la fenêtre était déjà fermée\nL’été s’achève à côté'],
  ['windows-1253', 'Μια κίτρινη βάρκα περνά από την πόλη\nΤο φεγγάρι λάμπει πάνω στο νερό'],
  ['windows-1254', 'Sarı kayık uyuyan şehirden geçiyor\nAy ışığı sessiz suyun üstünde'],
  ['windows-1255', 'סירה צהובה שטה בעיר הישנה\nהירח מאיר מעל המים השקטים'],
  ['gbk', '黄色的小船穿过沉睡的城市\n月亮照在安静的水面上'],
  ['big5', '黃色的小船穿過沉睡的城市\n月亮照在安靜的水面上'],
  ['shift_jis', '黄色い小舟が眠る街を通り過ぎる\n月が静かな水の上に輝いている'],
  ['euc-kr', '노란 배가 잠든 도시를 지나간다\n달이 고요한 물 위에 빛난다'],
] as const;
const CYRILLIC_NAMES = 'Радио Зима\nНочной город\nТихая вода\n';
const addTimestamps = (text: string) => text.replace(/^/gm, '[00:12.50]');
const buildAsciiLines = (count: number) => 'Radio One,http://one.example/live\n'.repeat(count);

describe('Automatic', () => {
  it('decodes an empty file', () => {
    expect(decodeText(new Uint8Array())).toBe('');
  });

  it('decodes Windows-1252 whose last letter could also start a UTF-8 sequence', () => {
    expect(decodeText(encodeText('Nous allons au café', 'windows-1252'))).toBe(
      'Nous allons au café',
    );
  });

  it.each(LYRICS)('decodes %s lyrics', (encoding, lines) => {
    const text = addTimestamps(lines);

    expect(decodeText(encodeText(text, encoding))).toBe(text);
  });

  it.each(['utf8', 'utf16le'] as const)('decodes %s with a BOM', (encoding) => {
    expect(decodeText(Buffer.from('\uFEFFЗима', encoding))).toBe('Зима');
  });

  it.each(LYRICS)('decodes %s that follows 1 MB of ASCII', (encoding, lines) => {
    const bytes = encodeText(buildAsciiLines(31_000) + lines, encoding);

    expect(decodeText(bytes).slice(-lines.length)).toBe(lines);
  });

  it.each([0, 1, 2, 3])('decodes UTF-8 that follows 1 MB of ASCII, at byte offset %i', (offset) => {
    const bytes = Buffer.from(`${buildAsciiLines(31_000)}é`).subarray(offset);

    expect(decodeText(bytes).at(-1)).toBe('é');
  });

  it('is not misled by a dash that comes long before the first Cyrillic name', () => {
    const text = `Jazz – Soul\n${buildAsciiLines(3000)}${CYRILLIC_NAMES}`;

    expect(decodeText(encodeText(text, 'windows-1251'))).toContain(CYRILLIC_NAMES);
  });

  it('decodes a long file with CR line ends', () => {
    const text = (buildAsciiLines(3000) + CYRILLIC_NAMES).replaceAll('\n', '\r');

    expect(decodeText(encodeText(text, 'windows-1251'))).toContain('Радио Зима');
  });

  it.each(LYRICS)('decodes %s that is longer than the examined bytes', (encoding, lines) => {
    const text = `${lines}\n`.repeat(1000);

    expect(decodeText(encodeText(text, encoding)).slice(0, lines.length)).toBe(lines);
  });
});

describe('a chosen language', () => {
  it.each([
    ['latin1', 'windows-1252', 'Sí'],
    ['windows-1250', 'windows-1250', 'Sł'],
    ['windows-1251', 'windows-1251', 'Я'],
    ['windows-1253', 'windows-1253', 'Ω'],
    ['windows-1254', 'windows-1254', 'Ağ'],
    ['windows-1255', 'windows-1255', 'ים'],
    ['gbk', 'gbk', '雨'],
    ['big5', 'big5', '雨'],
    ['shift_jis', 'shift_jis', '雨'],
    ['euc-kr', 'euc-kr', '비'],
  ] as const)('%s decodes text that is too short to detect', (language, encoding, text) => {
    expect(decodeText(encodeText(text, encoding), language)).toBe(text);
  });

  it('still reads UTF-8', () => {
    expect(decodeText(Buffer.from('Café'), 'windows-1251')).toBe('Café');
  });
});
