import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_LYRICS_BYTES } from '../tags';
import { buildCues, findCurrentCue } from './lyricsCues';
import { parseLyrics } from './parseLyrics';

function parseLines(text: string) {
  return parseLyrics(text).lines.map((line) => [line.timeMs, line.text]);
}

describe('plain lyrics', () => {
  it.each(['\n', '\r\n', '\r', '\r\r\n'])('keeps a blank line between %j line breaks', (eol) => {
    expect(parseLines(`one${eol}${eol}two`)).toEqual([
      [null, 'one'],
      [null, ''],
      [null, 'two'],
    ]);
  });

  it('does not collapse consecutive blank lines', () => {
    expect(parseLines('one\n\n\n\ntwo')).toHaveLength(5);
  });

  it('adds no line for the final line break', () => {
    expect(parseLines('one\n')).toEqual([[null, 'one']]);
  });

  it.each(['[Chorus]', '[Chorus: Ana]', 'Meet me at [10:30]', '  indented'])(
    'shows %j as untimed text',
    (text) => {
      expect(parseLyrics(text)).toEqual({ isTimed: false, lines: [{ timeMs: null, text }] });
    },
  );

  it.each([
    ['a no-break space', 'low\u00A0tide'],
    ['a NUL terminator', 'low tide\0'],
  ])('reads a line with %s like the clean line', (_, text) => {
    expect(parseLines(text)).toEqual([[null, 'low tide']]);
  });

  it('hides the headers of an LRC file that has no timestamps', () => {
    expect(parseLines('[ti:Tide]\none')).toEqual([[null, 'one']]);
  });
});

describe('timed lyrics', () => {
  it.each([
    ['[01:02]', 62_000],
    ['[01:02.5]', 62_500],
    ['[01:02.50]', 62_500],
    ['[01:02.500]', 62_500],
    ['[01:02.05]', 62_050],
    ['[1:02,50]', 62_500],
    ['[01:02:50]', 62_500],
    ['[ 01:02.50 ]', 62_500],
    ['\uFEFF [01:02.50] ', 62_500],
    ['[100:00.00]', 6_000_000],
    ['[1:00:02.50]', 3_602_500],
  ])('reads %j as %i ms', (timestamp, timeMs) => {
    expect(parseLyrics(`${timestamp}La`)).toEqual({
      isTimed: true,
      lines: [{ timeMs, text: 'La' }],
    });
  });

  it('keeps a blank line between timed lines', () => {
    expect(parseLines('[00:01.00]one\n\n[00:02.00]two')).toEqual([
      [1000, 'one'],
      [null, ''],
      [2000, 'two'],
    ]);
  });

  it('keeps a timestamp without text as a blank line', () => {
    expect(parseLines('[00:09.00]')).toEqual([[9000, '']]);
  });

  it.each(['[ar:Ana]', '[TI: Tide [Live]] ', '[length: 03:20]', '[ar:Ana][al:Harbor]'])(
    'hides the header %j',
    (header) => {
      expect(parseLines(`${header}\n[00:05.00]La`)).toEqual([[5000, 'La']]);
    },
  );

  it.each(['[00:05.00][00:25.00]La', '[00:25.00] [00:05.00] La'])(
    'repeats %j at each of its times',
    (line) => {
      expect(parseLines(`${line}\n[00:15.00]Verse`)).toEqual([
        [5000, 'La'],
        [15_000, 'Verse'],
        [25_000, 'La'],
      ]);
    },
  );

  it.each([
    ['[offset: -500]', 2500],
    ['[offset:+500]', 1500],
    ['[Offset:9000]', 0],
    ['[offset:]', 2000],
  ])('applies %s to a line at 2 s', (header, timeMs) => {
    expect(parseLines(`${header}\n[00:02.00]Hi`)).toEqual([[timeMs, 'Hi']]);
  });

  it.each([
    '[00:01.00]<00:01.00>Low <00:01.50>tide<00:02.00>',
    '[00:01.00] <00:01.00> Low <00:01.50> tide',
    '[00:01.00]Low [00:01.50]tide[00:02.00]',
  ])('hides the word timestamps of %j', (line) => {
    expect(parseLines(line)).toEqual([[1000, 'Low tide']]);
  });

  it('keeps an untimed line below its timed line when sorting', () => {
    expect(parseLines('Title\n[00:09.00]two\n[00:01.00]one\nuno')).toEqual([
      [null, 'Title'],
      [1000, 'one'],
      [null, 'uno'],
      [9000, 'two'],
    ]);
  });

  it('parses a file of the maximum size that is one line of timestamps', () => {
    const timestamp = '[00:01.00]';
    const timestampCount = MAX_LYRICS_BYTES / timestamp.length;

    expect(parseLyrics(timestamp.repeat(timestampCount)).lines).toHaveLength(timestampCount);
  });
});

describe('mutated lyrics', () => {
  const sample = '[ar:Ana]\n[offset:-50]\n[00:25.00][00:05.00]La\n\n[01:02]<01:02.5>Hi\r\n[Chorus]';
  const edit = fc.record({
    index: fc.nat(sample.length),
    deleteCount: fc.nat(3),
    insertion: fc.string({ unit: fc.constantFrom(...'[]<>:.,-09 \n\r\0x雨'), maxLength: 12 }),
  });
  const mutatedText = fc
    .array(edit, { maxLength: 8 })
    .map((edits) =>
      edits.reduce(
        (text, { index, deleteCount, insertion }) =>
          text.slice(0, index) + insertion + text.slice(index + deleteCount),
        sample,
      ),
    );

  it('always have whole, non-negative times in ascending order', () => {
    const property = fc.property(mutatedText, (text) => {
      const { lines } = parseLyrics(`${text}\n[00:10.00]Intact`);
      const timesMs = lines.flatMap((line) => line.timeMs ?? []);
      const validTimesMs = timesMs.filter((timeMs) => Number.isSafeInteger(timeMs) && timeMs >= 0);

      expect(timesMs).not.toEqual([]);
      expect(timesMs).toEqual(validTimesMs.sort((left, right) => left - right));
    });

    fc.assert(property, { seed: 4, numRuns: 2000 });
  });

  it('never lose an intact line that follows them', () => {
    const property = fc.property(mutatedText, (text) => {
      const { lines } = parseLyrics(`${text}\n[00:30.00]Intact`);

      expect(lines.map((line) => line.text)).toContain('Intact');
    });

    fc.assert(property, { seed: 5, numRuns: 2000 });
  });
});

describe('findCurrentCue', () => {
  const cues = buildCues(
    parseLyrics('Title\n[00:01]one\n[00:01]uno\n[00:05]two\ndos\n[00:09]three').lines,
  );

  it('finds no cue before the first timestamp', () => {
    expect(findCurrentCue(cues, 999)).toBeNull();
  });

  it.each([
    ['both lines of one timestamp', 1000, 1, 2],
    ['a cue until the next one starts', 4999, 1, 2],
    ['a timed line with the untimed line below it', 5000, 3, 4],
    ['the last cue until the end', 600_000, 5, 5],
  ])('finds %s', (_, positionMs, firstLineIndex, lastLineIndex) => {
    expect(findCurrentCue(cues, positionMs)).toMatchObject({ firstLineIndex, lastLineIndex });
  });
});
