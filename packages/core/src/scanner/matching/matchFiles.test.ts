import { describe, expect, it } from 'vitest';
import type { FileIdentity, StoredFile } from './FileIdentity';
import { matchFiles } from './matchFiles';

const SERVER = { sourceId: 'server', sourceType: 'webdav' } as const;

/** Files with different names have no match key in common. */
function buildFile(name: string, overrides: Partial<FileIdentity> = {}): FileIdentity {
  return {
    sourceId: 'folder',
    sourceType: 'folder',
    directoryPath: '',
    path: `${name}.flac`,
    documentId: null,
    fileSize: 1,
    modifiedAt: `time ${name}`,
    isInLibrary: true,
    contentHash: `hash ${name}`,
    audioKey: `audio ${name}`,
    tagKey: `tags ${name}`,
    durationMs: 180_000,
    startSample: null,
    endSample: null,
    albumTitleKey: 'tide',
    discNo: 1,
    trackNo: 1,
    ...overrides,
  };
}

function buildStored(trackId: string, overrides: Partial<StoredFile> = {}): StoredFile {
  return { ...buildFile(trackId), fileId: 0, trackId, isAbsent: false, ...overrides };
}

function matchTrackIds(
  files: FileIdentity[],
  storedFiles: StoredFile[],
  omittedPaths: string[] = [],
) {
  return matchFiles(files, storedFiles, new Set(omittedPaths)).map(({ trackIds }) => trackIds);
}

describe('within one source', () => {
  const SHARED_KEYS = [{ contentHash: 'hash a' }, { audioKey: 'audio a' }, { tagKey: 'tags a' }];

  it.each(SHARED_KEYS)('a file with %j continues the track of an omitted file', (keys) => {
    const file = buildFile('new', { audioKey: null, ...keys });

    expect(matchTrackIds([file], [buildStored('a')], ['a.flac'])).toEqual([['a']]);
  });

  it.each(SHARED_KEYS)('a file with %j is a new track while the stored file stays', (keys) => {
    const file = buildFile('new', { audioKey: null, ...keys });

    expect(matchTrackIds([file], [buildStored('a')])).toEqual([[]]);
  });

  it('an equal contentHash proves nothing when the audio differs', () => {
    const file = buildFile('new', { contentHash: 'hash a' });

    expect(matchTrackIds([file], [buildStored('a')], ['a.flac'])).toEqual([[]]);
  });

  it.each([
    [181_000, ['a']],
    [181_001, []],
  ])('equal tags with durationMs %i match %j', (durationMs, expectedIds) => {
    const file = buildFile('new', { tagKey: 'tags a', durationMs });

    expect(matchTrackIds([file], [buildStored('a')], ['a.flac'])).toEqual([expectedIds]);
  });

  it('tags that fit two new files match neither', () => {
    const files = ['x', 'y'].map((name) => buildFile(name, { tagKey: 'tags a' }));

    expect(matchTrackIds(files, [buildStored('a')], ['a.flac'])).toEqual([[], []]);
  });

  it.each([
    [false, ['a']],
    [true, []],
  ])('the path alone, with isAbsent %s, matches %j', (isAbsent, expectedIds) => {
    const file = buildFile('new', { path: 'a.flac' });

    expect(matchTrackIds([file], [buildStored('a', { isAbsent })])).toEqual([expectedIds]);
  });

  it('audio takes precedence over tags', () => {
    const file = buildFile('new', { tagKey: 'tags a', audioKey: 'audio b' });

    expect(
      matchTrackIds([file], [buildStored('a'), buildStored('b')], ['a.flac', 'b.flac']),
    ).toEqual([['b']]);
  });

  it('tags take precedence over the path', () => {
    const file = buildFile('new', { path: 'a.flac', tagKey: 'tags b' });

    expect(matchTrackIds([file], [buildStored('a'), buildStored('b')], ['b.flac'])).toEqual([
      ['b'],
    ]);
  });

  it('of two copies, the one with the same file name continues the track', () => {
    const files = ['X/copy.flac', 'Y/a.flac'].map((path) => buildFile('a', { path }));

    expect(matchTrackIds(files, [buildStored('a')], ['a.flac'])).toEqual([[], ['a']]);
  });

  it('content takes precedence over audio', () => {
    const storedFiles = ['x', 'a'].map((id) =>
      buildStored(id, { audioKey: 'audio new', isAbsent: true }),
    );

    expect(matchTrackIds([buildFile('new', { contentHash: 'hash a' })], storedFiles)).toEqual([
      ['a'],
    ]);
  });
});

describe('across sources', () => {
  it.each([
    { audioKey: 'audio a' },
    { tagKey: 'tags a' },
    { audioKey: 'audio a', albumTitleKey: null, discNo: null, trackNo: null },
  ])('a file with %j joins the track', (fields) => {
    expect(matchTrackIds([buildFile('new', fields)], [buildStored('a', SERVER)])).toEqual([['a']]);
  });

  it.each([{ albumTitleKey: 'hits' }, { discNo: 2 }, { trackNo: 2 }])(
    'the same audio with %j is a new track',
    (position) => {
      expect(matchTrackIds([buildFile('a', position)], [buildStored('a', SERVER)])).toEqual([[]]);
    },
  );

  it('a file that fits two files of the other source is a new track', () => {
    const storedFiles = ['x', 'y'].map((id) => buildStored(id, { ...SERVER, audioKey: 'audio a' }));

    expect(matchTrackIds([buildFile('a')], storedFiles)).toEqual([[]]);
  });

  it('two files that fit one file of the other source are new tracks', () => {
    const files = ['x', 'y'].map((name) => buildFile(name, { audioKey: 'audio a' }));

    expect(matchTrackIds(files, [buildStored('a', SERVER)])).toEqual([[], []]);
  });

  it('a retagged file shows two stored tracks to be one', () => {
    const file = buildFile('a', { tagKey: 'tags b' });

    expect(matchTrackIds([file], [buildStored('a'), buildStored('b', SERVER)])).toEqual([
      ['a', 'b'],
    ]);
  });

  it('other audio at the path leaves the track to its file in the other source', () => {
    const file = buildFile('new', { path: 'a.flac' });

    expect(matchTrackIds([file], [buildStored('a'), buildStored('a', SERVER)])).toEqual([[]]);
  });
});

it('does not merge the track of an overwritten file with the song that replaced it', () => {
  const file = buildFile('b', { path: 'a.flac' });

  expect(matchTrackIds([file], [buildStored('a'), buildStored('b', SERVER)])).toEqual([['b']]);
});

it('gives a track that has files in two other sources to only one new file', () => {
  const storedFiles = [
    buildStored('a', { ...SERVER, audioKey: 'audio x', tagKey: 'tags x' }),
    buildStored('a', { sourceId: 'other folder', audioKey: 'audio y', tagKey: 'tags y' }),
  ];

  expect(matchTrackIds([buildFile('x'), buildFile('y')], storedFiles)).toEqual([['a'], []]);
});
