import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildUrlList, CAFE, M3U, NIGHT, PLS } from '../../../../test/fixtures/stationLists';
import { createTestRadio, pickList } from '../../../../test/harness/testRadio';
import { getErrorCode } from '../errors';
import { parseHttpUrl } from '../text';
import { parseStationList } from './parseStationList';
import type { StationListPreview } from './stationPreview';

async function readStations(content: string | Uint8Array) {
  const { previewList } = await createTestRadio();
  return (await previewList(content)).entries.map(({ name, url }) => ({ name, url }));
}

describe.each([
  ['M3U', M3U],
  ['PLS', PLS],
])('a %s file gives the same stations', (_, text) => {
  it.each([
    ['when clean', text],
    ['with a BOM', `\ufeff${text}`],
    ['with CRLF', text.replaceAll('\n', '\r\n')],
    ['with CR', text.replaceAll('\n', '\r')],
    ['with blank lines', `\n${text.replaceAll('\n', '\n\n')}`],
    ['with surrounding spaces', text.replaceAll('\n', ' \t\n  ')],
    ['without a final line break', text.trimEnd()],
    ['without its header', text.slice(text.indexOf('\n'))],
    ['below a heading', `My stations\n${text}`],
    ['with quoted URLs', text.replace(/http.*/g, '"$&"')],
    ['when joined to a copy of itself', text + text],
    ['in Windows-1252', Buffer.from(text, 'latin1')],
    ['in UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ])('%s', async (_variant, content) => {
    expect(await readStations(content)).toEqual([CAFE, NIGHT]);
  });
});

describe('an M3U entry', () => {
  it.each([
    ['#EXTINF:0,Jazz', 'Jazz'],
    ['#EXTINF:123.5, Jazz', 'Jazz'],
    ['#extinf:,Jazz', 'Jazz'],
    ['#EXTINF:-1 group-title="Jazz, Soul",Night, FM', 'Night, FM'],
    ['#EXTINF:-1,12" Mixes, "Live"', '12" Mixes, "Live"'],
    ['#EXTINF:-1,Jazz\n#EXTVLCOPT:network-caching=1000', 'Jazz'],
    ['#EXT-X-VERSION:3\n#EXTINF:-1,Jazz', 'Jazz'],
    ['#EXTINF:-1,Without a URL\n#EXTINF:-1,Jazz', 'Jazz'],
    ['#EXTINF:-1,A local song\nsong.mp3', 'radio.test'],
    ['#EXTINF:-1,', 'radio.test'],
    ['', 'radio.test'],
  ])('after %j is named %s', async (lines, name) => {
    const url = 'http://radio.test:8000/live';

    expect(await readStations(`${lines}\n${url}`)).toEqual([{ name, url }]);
  });

  it('without a name takes the name of a later entry with its URL', async () => {
    expect(await readStations(`${CAFE.url}\n${M3U}`)).toEqual([CAFE, NIGHT]);
  });

  it('has its name cut to 200 characters, between two code points', async () => {
    const [station] = await readStations(`#EXTINF:-1,${'a'.repeat(199)}🎷 Jazz\n${CAFE.url}`);

    expect(station.name).toBe('a'.repeat(199));
  });
});

describe('PLS entries', () => {
  it.each([
    ['lowercase keys', PLS.replaceAll('File', 'file').replaceAll('Title', 'title')],
    ['index gaps', PLS.replace(/(File|Title)1/g, '$19').replace(/(File|Title)2/g, '$110')],
    [
      'titles first',
      `Title2=${NIGHT.name}\nTitle1=${CAFE.name}\nFile2=${NIGHT.url}\nFile1=${CAFE.url}`,
    ],
    ['a wrong NumberOfEntries', PLS.replace('Entries=2', 'Entries=1')],
    ['spaces around the equals sign', PLS.replace(/^(\w+)=/gm, '$1 = ')],
    ['a repeated index', PLS.replace(/(File|Title)2/g, '$11')],
    ['a title that has no URL', `${PLS}Title3=Nothing\nFile4=\nTitle4=Blank`],
  ])('are paired by index with %s', async (_, text) => {
    expect(await readStations(text)).toEqual([CAFE, NIGHT]);
  });

  it('use the host when there is no title', async () => {
    expect(await readStations(`File1=${CAFE.url}`)).toEqual([{ name: 'cafe.test', url: CAFE.url }]);
  });
});

describe('a file without stations', () => {
  it.each([
    [
      'HLS segments',
      '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\nhttp://cdn.test/1.ts',
      'station_list_is_hls',
    ],
    [
      'HLS variants',
      '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nhttp://cdn.test/a.m3u8',
      'station_list_is_hls',
    ],
    ['relative paths', '#EXTINF:201,Tide\nAna/01 Tide.flac', 'station_list_is_local_files'],
    ['Windows paths', '[playlist]\nFile1=C:\\Music\\Tide.MP3', 'station_list_is_local_files'],
    ['file URLs', 'file:///music/Tide.mp3', 'station_list_is_local_files'],
    ['other protocols', 'mms://radio.test/live.wma', 'station_list_empty'],
    ['nothing', '', 'station_list_empty'],
    ['a web page', `<!DOCTYPE html>\n${CAFE.url}`, 'station_list_unsupported'],
    ['binary data', 'PK\u0003\u0004\0\0', 'station_list_unsupported'],
  ])('is named when it holds %s', async (_, text, code) => {
    await expect(readStations(text)).rejects.toMatchObject({ code });
  });
});

describe('limits', () => {
  const MAX_BYTES = 20 * 1024 * 1024;

  it('rejects a file over 20 MB before copying it', async () => {
    const { radio } = await createTestRadio();
    const file = { name: 'a.m3u', uri: 'file:///absent', size: MAX_BYTES + 1 };

    await expect(radio.previewStationList(file)).rejects.toMatchObject({
      code: 'station_list_too_large',
    });
  });

  it('rejects a file over 20 MB whose size the picker does not know', async () => {
    const { radio } = await createTestRadio();
    const file = { ...(await pickList(Buffer.alloc(MAX_BYTES + 1))), size: null };

    await expect(radio.previewStationList(file)).rejects.toMatchObject({
      code: 'station_list_too_large',
    });
  });

  it('accepts 100,000 entries', async () => {
    expect(await parseStationList(buildUrlList(100_000))).toHaveLength(100_000);
  });

  it('rejects 100,001 entries', async () => {
    await expect(readStations(buildUrlList(100_001))).rejects.toMatchObject({
      code: 'station_list_too_long',
    });
  });
});

describe('a mutated list', () => {
  const FRAGMENTS = [
    '\n',
    '\r',
    '"',
    ',',
    '=',
    '#EXTINF:',
    'File1=',
    'http://',
    '[',
    '%',
    '@',
    '\\',
  ];
  const mutation = fc.record({
    offset: fc.nat(PLS.length),
    deletedCount: fc.nat(8),
    inserted: fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc.constantFrom(...FRAGMENTS).map((fragment) => Buffer.from(fragment)),
    ),
  });
  const mutatedList = fc
    .tuple(fc.constantFrom(M3U, PLS), fc.array(mutation, { minLength: 1, maxLength: 6 }))
    .map(([text, mutations]) =>
      mutations.reduce(
        (bytes, { offset, deletedCount, inserted }) =>
          Buffer.concat([
            bytes.subarray(0, offset),
            inserted,
            bytes.subarray(offset + deletedCount),
          ]),
        Buffer.from(text),
      ),
    );

  function classifyPreview({ entries }: StationListPreview) {
    return entries.every(({ name, url }) => name !== '' && parseHttpUrl(url)) ? 'valid' : 'invalid';
  }

  it('gives valid stations or a station list error', async () => {
    const { previewList } = await createTestRadio();

    const lists = fc.sample(mutatedList, { seed: 1, numRuns: 300 });

    const outcomes = await Promise.all(
      lists.map((bytes) => previewList(bytes).then(classifyPreview, getErrorCode)),
    );

    expect(outcomes.filter((outcome) => !/^(valid|station_list_)/.test(outcome))).toEqual([]);
    // A parser that rejects every list gives only station list errors too.
    expect(outcomes.filter((outcome) => outcome === 'valid').length).toBeGreaterThan(150);
  });
});
