import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCues, findPreviousCue } from './lyricsCues';
import { parseLyrics } from './parseLyrics';

/** Returns each word with its start and end in the song. */
function listWords(text: string) {
  return parseLyrics(text).lines.flatMap(({ timeMs, words = [] }) =>
    words.map((word) => [
      word.text,
      timeMs + word.syllables[0].startOffsetMs,
      timeMs + word.syllables.at(-1).endOffsetMs,
    ]),
  );
}

describe('word times', () => {
  it.each([
    '[00:01.00]<00:01.00>Low <00:01.50>tide<00:02.00>',
    '[00:01.00] <00:01.00> Low <00:01.50> tide <00:02.00> ',
    '[00:01.00]Low [00:01.50]tide[00:02.00]',
    '[00:01]<00:01>Low<00:01.5> <00:01.500>tide<00:02>',
    '[00:01.00]v1: <00:01.00>Low <00:01.50><00:01.50>tide<00:02.00>',
    '[offset:500]\n[00:01.50]<00:01.50>Low <00:02.00>tide<00:02.50>',
  ])('are read from %j', (text) => {
    expect(listWords(text)).toEqual([
      ['Low', 1000, 1500],
      ['tide', 1500, 2000],
    ]);
  });

  it.each([
    ['joins syllables', '[00:01]Har<00:02>bor<00:03>', [['Harbor', 1000, 3000]]],
    [
      'keeps a pause',
      '[00:01]a<00:02> <00:05>b<00:06>',
      [
        ['a', 1000, 2000],
        ['b', 5000, 6000],
      ],
    ],
    [
      'divides a phrase',
      '[00:01]<00:01>a sea<00:05>',
      [
        ['a', 1000, 2000],
        ['sea', 2000, 5000],
      ],
    ],
    ['ends an unclosed word', '[00:01]<00:02>Oh', [['Oh', 2000, 2600]]],
    [
      'repeats a line',
      '[00:21][00:01]<00:02>Oh<00:03>',
      [
        ['Oh', 2000, 3000],
        ['Oh', 22_000, 23_000],
      ],
    ],
    [
      'lets Chinese wrap',
      '[00:01]春<00:02>天<00:03>，<00:04>',
      [
        ['春', 1000, 2000],
        ['天，', 2000, 4000],
      ],
    ],
    [
      'never runs backward',
      '[00:05]a <00:01>b<00:06>',
      [
        ['a', 5000, 5000],
        ['b', 5000, 6000],
      ],
    ],
  ])('%s', (_, text, expected) => {
    expect(listWords(text)).toEqual(expected);
  });

  it.each(['[00:01]Low tide', '[00:01]Low tide[00:04]'])('are absent from %j', (text) => {
    expect(parseLyrics(text).lines).toEqual([{ timeMs: 1000, text: 'Low tide' }]);
  });

  it('are the same with spaces at the end of the line', () => {
    expect(parseLyrics('[00:01]<00:01>Oh<00:02>  ')).toEqual(
      parseLyrics('[00:01]<00:01>Oh<00:02>'),
    );
  });

  it('never change the text of a line', () => {
    const part = fc.constantFrom('<00:02>', '[00:03.5]', '<00:00>', ' ', 'a', '雨', '<', ']');
    const property = fc.property(fc.array(part), (parts) => {
      const [{ text, words }] = parseLyrics(`[00:01]<00:01>a${parts.join('')}`).lines;
      const wordTexts = words.map((word) => word.text + ' '.repeat(Number(word.hasSpaceAfter)));

      expect(wordTexts.join('').trim()).toBe(text);
    });

    fc.assert(property, { seed: 4, numRuns: 500 });
  });
});

describe('a duet', () => {
  it.each([
    ['v1:<00:01>Hi', 1],
    ['v2: <00:01>Hi', 2],
    ['V2:<00:01>Hi', 2],
    [' v2: Hi', 2],
  ])('hides the label of %j, and keeps its voice', (content, voice) => {
    expect(parseLyrics(`[00:01]${content}`).lines).toMatchObject([{ text: 'Hi', voice }]);
  });

  it.each([
    ['[00:01]V1: Hi', 'V1: Hi'],
    ['v1: Hi', 'v1: Hi'],
  ])('is not seen in %j', (lyricsText, text) => {
    expect(parseLyrics(lyricsText).lines).toMatchObject([{ text }]);
  });

  it('gives backing vocals the time and voice of their line', () => {
    const { lines } = parseLyrics('[00:01]v2:<00:01>Hi\n[bg: <00:02>Oh<00:03>]');

    expect(lines[1]).toMatchObject({ timeMs: 1000, text: 'Oh', voice: 2, isBackground: true });
  });

  it('has a cue that lasts into the next one', () => {
    const { lines } = parseLyrics('[00:01]v1:<00:01>Stay<00:06>\n[00:04]v2:<00:04>Go');

    expect(findPreviousCue(buildCues(lines), 5000)).toMatchObject({ timeMs: 1000, endMs: 6000 });
  });
});
