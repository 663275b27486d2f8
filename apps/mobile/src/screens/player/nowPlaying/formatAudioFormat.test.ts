import { formatAudioFormat } from './formatAudioFormat';

describe('formatAudioFormat', () => {
  it.each([
    ['FLAC', 96_000, 24, 'FLAC 24/96'],
    ['ALAC', 44_100, 16, 'ALAC 16/44.1'],
    ['DSF', 2_822_400, 1, 'DSD64'],
    ['AAC', 44_100, 16, 'AAC'],
    ['WAV', null, null, 'WAV'],
  ])('describes %s at %p Hz and %p bits as %s', (format, sampleRate, bitDepth, expectedLabel) => {
    expect(formatAudioFormat({ format, sampleRate, bitDepth })).toBe(expectedLabel);
  });
});
