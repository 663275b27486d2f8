import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import {
  buildTrackFile,
  readPlaylists,
  TWO_ALBUMS,
} from '../../../../../test/harness/testPlaylists';
import { listEntrySearchTexts } from './describeEntry';

/** Returns the titles that the `lines` of a playlist file at `listPath` resolve to. */
async function resolveLines(lines, files = TWO_ALBUMS, listPath = 'Lists/Mix.m3u') {
  const { core } = await createTestLibrary({ ...files, [listPath]: lines });
  return (await readPlaylists(core)).Mix;
}

describe('a path', () => {
  it.each([
    '..\\Ana\\Tide\\01.flac',
    'D:\\Music\\Ana\\Tide\\01.flac',
    'file:///home/ana/Music/Ana/Tide/01.flac',
    'Ana/Tide/01.flac',
    '\\\\nas\\music\\ANA\\TIDE\\01.FLAC',
    '"/sdcard/Tide/./01.mp3"',
    'https://nas.test/dav/Ana/Tide/01.flac?download=1',
    'content://storage/document/primary%3AMusic%2FAna%2FTide%2F01.flac',
  ])('spelled %s finds its track', async (location) => {
    expect(await resolveLines(location)).toEqual(['Ebb']);
  });

  it.each(['Cafe\u0301.flac', 'Caf%C3%A9.flac', 'file:///C:/Old/Caf%C3%A9.wav'])(
    'whose file name is spelled %s finds its track',
    async (location) => {
      expect(await resolveLines(location)).toEqual(['Café']);
    },
  );

  it('can have no-break spaces and curly apostrophes', async () => {
    const files = { "Don't Go.flac": buildTrackFile('Stay') };

    expect(await resolveLines('Don’t\u00a0Go.flac', files)).toEqual(['Stay']);
  });

  it('is read literally before it is percent-decoded', async () => {
    const files = {
      'a%20b.flac': buildTrackFile('Literal'),
      'a b.flac': buildTrackFile('Decoded'),
    };

    expect(await resolveLines('a%20b.flac', files)).toEqual(['Literal']);
  });

  it('is relative to its file before it is a suffix', async () => {
    expect(await resolveLines('01.wav', TWO_ALBUMS, 'Bo/Harbor/Mix.m3u')).toEqual(['Dock']);
  });

  it('from the library root is not confused with a deeper copy', async () => {
    const files = { ...TWO_ALBUMS, 'Backup/Ana/Tide/01.flac': buildTrackFile('Copy') };

    expect(await resolveLines('Ana/Tide/01.flac', files)).toEqual(['Ebb']);
  });

  it('chooses between files that differ only in case by its own spelling', async () => {
    const files = {
      'A/song.flac': buildTrackFile('Lower'),
      'A/Song.flac': buildTrackFile('Upper'),
    };

    expect(await resolveLines('../A/Song.flac', files)).toEqual(['Upper']);
  });
});

describe('an entry stays unresolved', () => {
  it('when its longest suffix fits two tracks', async () => {
    expect(await resolveLines('01.flac')).toEqual([null]);
  });

  it('at its position', async () => {
    expect(await resolveLines('Café.flac\nGone.flac\nTide/02.flac')).toEqual([
      'Café',
      null,
      'Flow',
    ]);
  });

  it('when it shares only a track number with a file of another album', async () => {
    expect(await resolveLines('D:\\Music\\Cy\\Dunes\\02.flac')).toEqual([null]);
  });

  it('when it shares only a file name, and its title and duration differ', async () => {
    expect(await resolveLines('#EXTINF:60,Cy - Café\nCy/Dunes/Café.flac')).toEqual([null]);
  });

  it('when it is a stream that shares only a file name', async () => {
    expect(await resolveLines('http://radio.test/café.mp3\nCafé.flac')).toEqual([null, 'Café']);
  });

  it('when its title fits but its duration does not', async () => {
    expect(await resolveLines('#EXTINF:240,Ana - Flow\nunknown.mp3')).toEqual([null]);
  });

  it('when its title and duration fit two tracks', async () => {
    const files = { ...TWO_ALBUMS, 'Best/Flow.flac': buildTrackFile('Flow', { album: 'Best' }) };

    expect(await resolveLines('#EXTINF:180,Ana - Flow\nunknown.mp3', files)).toEqual([null]);
  });
});

describe('an #EXTINF line', () => {
  it.each(['#EXTINF:179,Ana - Flow', '#EXTINF:180,FLOW - ana', '#EXTINF:-1,Ana – Flow'])(
    '%j finds a track whose path is unknown',
    async (line) => {
      expect(await resolveLines(`${line}\nunknown.mp3`)).toEqual(['Flow']);
    },
  );

  it('decides between tracks whose paths fit equally', async () => {
    expect(await resolveLines('#EXTINF:180,Bo - Dock\n01.flac')).toEqual(['Dock']);
  });

  it('without an artist finds only a track that has none', async () => {
    const files = { ...TWO_ALBUMS, 'a.flac': buildFlacFile({ title: 'Demo' }) };

    expect(await resolveLines('#EXTINF:180,Demo\nx.mp3\n#EXTINF:180,Flow\ny.mp3', files)).toEqual([
      'Demo',
      null,
    ]);
  });
});

it.each([
  [{ location: 'x.mp3', title: 'Ana - Flow (Live)' }, ['Ana Flow', 'Flow', 'Ana']],
  [{ location: 'D:\\Music\\03_Low_Tide.mp3', title: '' }, ['Low Tide']],
  [{ location: 'file:///Music/1979.mp3', title: '' }, ['1979']],
])('suggests search texts for %j', (entry, expectedTexts) => {
  expect(listEntrySearchTexts(entry)).toEqual(expectedTexts);
});
