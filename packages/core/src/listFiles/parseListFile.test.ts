import { describe, expect, it } from 'vitest';
import { parseListFile } from './parseListFile';

const ERROR_CODES = { isHls: 'hls', unsupported: 'unsupported', tooLong: 'tooLong' };
const TIDE = { location: 'Ana/Tide/01.flac', title: 'Ana - Tide', durationMs: 201_000 };
const WREN = { location: 'D:\\Music\\Wren.mp3', title: '', durationMs: null };
const M3U = `#EXTM3U\n#EXTINF:201,${TIDE.title}\n${TIDE.location}\n${WREN.location}\n`;
const PLS = `[playlist]\nFile1=${TIDE.location}\nTitle1=${TIDE.title}\nLength1=201\nFile2=${WREN.location}\nLength2=-1\n`;

async function parseEntries(text) {
  return (await parseListFile(text, ERROR_CODES)).entries;
}

describe.each([
  ['M3U', M3U],
  ['PLS', PLS],
])('a %s list of songs', (_, text) => {
  it.each([
    ['when clean', text],
    ['without its header', text.slice(text.indexOf('\n'))],
    ['with CR line ends', text.replaceAll('\n', '\r')],
    ['with NUL padding', `${text.replaceAll('\n', '\0\n')}\0\0`],
    ['with a BOM', `\ufeff${text}`],
    ['with terminal color codes', text.replace(/.+/g, '\x1b[32m$&\x1b[0m')],
    ['with zero-width spaces', text.replace(/.+/g, '\u200b$&')],
  ])('gives locations, titles and durations in order %s', async (_variant, content) => {
    expect(await parseEntries(content)).toEqual([TIDE, WREN]);
  });

  it('keeps a song that is listed twice', async () => {
    expect(await parseEntries(text + text)).toEqual([TIDE, WREN, TIDE, WREN]);
  });
});

describe('a line between two PLS entries', () => {
  async function parseLocations(line) {
    const entries = await parseEntries(`File1=a.mp3\n${line}\nFile3=c.mp3`);
    return entries.map(({ location }) => location);
  }

  it.each(['> File2=b.mp3', 'File=http://radio.test/live', 'Fiel2=b.mp3', 'b.mp3'])(
    'keeps its position as an entry when it is %j',
    async (line) => {
      expect(await parseLocations(line)).toEqual(['a.mp3', line, 'c.mp3']);
    },
  );

  it.each(['Version=2', 'Genre1=Pop/Rock', '; File2=b.mp3', '[other]'])(
    'is no entry when it is %j',
    async (line) => {
      expect(await parseLocations(line)).toEqual(['a.mp3', 'c.mp3']);
    },
  );
});

describe('the title of an entry', () => {
  it.each([
    ['#EXTINF:-1 tvg-name="Night",', 'Night'],
    ['#EXTINF:-1 tvg-name="Night"', 'Night'],
    ['#EXTINF:-1 tvg-name="night.fm",Night', 'Night'],
    ["#EXTINF:-1 group-title='Jazz, Soul',Night", 'Night'],
    ["#EXTINF:-1 tvg-name='Night',", 'Night'],
    ['#EXTINF:-1,tvg-logo="a.png" group-title="Jazz, Soul",Night', 'Night'],
    ['#EXTINF:-1, tvg-logo="a.png", radio="true", Night', 'Night'],
    ['#EXTINF:-1,Night group-title="Jazz"', 'Night'],
    ['#EXTINF:-1,Rock &amp; Roll', 'Rock & Roll'],
    ['#EXTINF:-1,R&B', 'R&B'],
    ['#EXTINF:200,Ana - E=MC2', 'Ana - E=MC2'],
    ['#EXTINF:200,#EXT-X-MEDIA', '#EXT-X-MEDIA'],
  ])('after %j is %j', async (line, expectedTitle) => {
    expect(await parseEntries(`${line}\na.mp3`)).toMatchObject([{ title: expectedTitle }]);
  });

  it('is decoded in a PLS file', async () => {
    expect(await parseEntries('File1=a.mp3\nTitle1=Rock &amp; Roll')).toMatchObject([
      { title: 'Rock & Roll' },
    ]);
  });
});

describe('the name of a list', () => {
  it.each([
    ['#EXTM3U\n#PLAYLIST: Road trip\na.mp3', 'Road trip'],
    ['[playlist]\nX-GNOME-Title=Road trip\nFile1=a.mp3', 'Road trip'],
    ['# Playlist created by a ripper\na.mp3', ''],
  ])('in %j is %j', async (text, expectedName) => {
    expect((await parseListFile(text, ERROR_CODES)).name).toBe(expectedName);
  });
});

it.each(['{2004} Tide/01.flac', '[playlist] Best/01.flac'])(
  'reads the first line %j as a path',
  async (location) => {
    expect(await parseEntries(location)).toMatchObject([{ location }]);
  },
);
