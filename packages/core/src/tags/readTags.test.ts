import { describe, expect, it } from 'vitest';
import {
  buildApeTag,
  buildId3v1Tag,
  buildLegacyApeFile,
  buildTakFile,
} from '../../../../test/builders/buildAudioFiles';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import { buildId3Tag, buildTextFrame, joinBytes } from '../../../../test/builders/buildId3Tag';
import { DSD_SAMPLE_RATE } from '../../../../test/builders/dsdContainers';
import {
  FIXTURE_LYRICS,
  generateBytes,
  readCoverBytes,
  readFixture,
  readTagsOf,
} from '../../../../test/fixtures/audioFixtures';
import { TAGGED_FILES } from '../../../../test/fixtures/taggedFiles';

const MP3_AUDIO = readFixture('untagged.mp3');
const TITLE_TAG = buildId3Tag([buildTextFrame('TIT2', 'Leading')]);

describe.each(Object.entries(TAGGED_FILES))('%s', (_, bytes) => {
  it('gives the tag fields', async () => {
    expect(await readTagsOf(bytes)).toMatchObject({
      title: 'Étude 春天',
      artist: 'Ana',
      albumTitle: 'Tide',
      albumArtist: 'Ana & Bo',
      trackNo: 3,
      discNo: 2,
      year: 1984,
      genres: ['Folk'],
      composers: ['Dvořák'],
      exceededLimits: [],
    });
  });

  it('gives the lyrics with their blank line', async () => {
    expect(await readTagsOf(bytes)).toMatchObject({ lyricsText: FIXTURE_LYRICS });
  });

  it('gives the cover', async () => {
    expect(await readCoverBytes(await readTagsOf(bytes))).toEqual(readFixture('cover.jpg'));
  });
});

describe('stream properties', () => {
  it('gives extensible float WAV its own codec', async () => {
    const tags = await readTagsOf(readFixture('float.wav'));

    expect(tags).toMatchObject({ format: 'WAV', codec: 'PCM float', bitDepth: 32 });
  });

  it.each([
    ['MP3', 'MP3', 'MP3', 1045, 44_100, null],
    ['AAC in MP4', 'AAC', 'AAC', 1023, 44_100, null],
    ['raw AAC', 'AAC', 'AAC', 1045, 44_100, null],
    ['ALAC', 'ALAC', 'ALAC', 1000, 44_100, 16],
    ['FLAC', 'FLAC', 'FLAC', 1000, 96_000, 24],
    ['WAV', 'WAV', 'PCM', 100, 8000, 16],
    ['AIFF', 'AIFF', 'PCM', 1000, 4000, 16],
    ['Ogg Vorbis', 'Ogg Vorbis', 'Vorbis', 1000, 44_100, null],
    ['Ogg FLAC', 'Ogg FLAC', 'FLAC', 1000, 44_100, 16],
    ['Opus', 'Opus', 'Opus', 1000, 48_000, null],
    ['APE', 'APE', 'APE', 1000, 44_100, 16],
    ['WavPack', 'WavPack', 'WavPack', 1000, 44_100, 16],
    ['Musepack', 'Musepack', 'Musepack', 1000, 44_100, null],
    ['TTA', 'TTA', 'TTA', 1000, 44_100, 16],
    ['TAK', 'TAK', 'TAK', 500, 96_000, 24],
    ['DSF', 'DSF', 'DSD', 10, DSD_SAMPLE_RATE, 1],
    ['DFF', 'DFF', 'DSD', 10, DSD_SAMPLE_RATE, 1],
    ['WMA', 'WMA', 'WMA', 1021, 44_100, 16],
    ['Matroska', 'Matroska', 'FLAC', 1000, 44_100, 16],
  ] as const)(
    'describes %s by its content, whatever its extension',
    async (name, format, codec, durationMs, sampleRate, bitDepth) => {
      const tags = await readTagsOf(TAGGED_FILES[name], { name: 'song.ogg' });

      expect(tags).toMatchObject({ format, codec, durationMs, sampleRate, bitDepth });
    },
  );

  it.each([
    ['mpeg2.mp3', { sampleRate: 22_050, durationMs: 1071 }],
    ['custom-rate.wv', { sampleRate: 176_400, durationMs: 1000 }],
    ['dsd.wv', { sampleRate: DSD_SAMPLE_RATE, durationMs: 1000, bitDepth: 1 }],
  ])('reads the uncommon sample rate of %s', async (name, expected) => {
    expect(await readTagsOf(readFixture(name))).toMatchObject(expected);
  });

  it.each([
    ['no-duration.mp3', 1045],
    ['no-duration.flac', 1000],
    ['no-duration.wv', 1000],
    ['no-duration.mka', 1001],
  ])('measures %s, whose header states no duration', async (name, durationMs) => {
    expect(await readTagsOf(readFixture(name))).toMatchObject({ durationMs });
  });

  it('extrapolates the duration of a long raw AAC stream', async () => {
    const bytes = Buffer.concat(Array(2000).fill(readFixture('untagged.aac')));

    const { durationMs } = await readTagsOf(bytes);

    expect(durationMs / 2000).toBeCloseTo(1045, 0);
  });

  it('reads the header of Monkey’s Audio 3.97', async () => {
    const bytes = buildLegacyApeFile({ frameCount: 2, finalFrameSampleCount: 441_000 - 294_912 });

    expect(await readTagsOf(bytes)).toMatchObject({ durationMs: 10_000, bitDepth: 16 });
  });

  it('reads the header of Musepack SV7', async () => {
    const frameCount = [125, 0, 0, 0];
    const flagsWith48kHz = [0, 0, 1, 0];

    const tags = await readTagsOf(joinBytes('MP+', [7], frameCount, flagsWith48kHz));

    expect(tags).toMatchObject({ durationMs: 3000, sampleRate: 48_000 });
  });

  it('reads a TAK sample count of more than 32 bits', async () => {
    const bytes = buildTakFile({ sampleRate: 192_000, sampleCount: 192_000 * 30_000 });

    expect(await readTagsOf(bytes)).toMatchObject({ durationMs: 30_000_000 });
  });
});

describe('field values', () => {
  it.each([
    [
      { title: '  ', lyrics: ' \n' },
      { title: null, lyricsText: null },
    ],
    [{ lyrics: '\n one\r\n\r\ntwo\n' }, { lyricsText: '\n one\r\n\r\ntwo\n' }],
    [{ unsyncedLyrics: 'one' }, { lyricsText: 'one' }],
    [{ lyricist: 'Bo' }, { lyricsText: null }],
    [{ artist: 'Ana', ARTIST: 'Bo' }, { artist: 'Ana, Bo' }],
    [{ artist: 'Ana feat. Bo', artists: 'Ana', ARTISTS: 'Bo' }, { artist: 'Ana feat. Bo' }],
    [{ genre: 'Folk', GENRE: 'Jazz' }, { genres: ['Folk', 'Jazz'] }],
    [{ trackNumber: 'B2' }, { trackSide: 'B', trackNo: 2 }],
    [
      { artistSort: 'Marlow, Ana', work: 'Suite' },
      { artistSort: 'Marlow, Ana', work: 'Suite' },
    ],
    [{ compilation: 1 }, { isCompilation: true }],
    [
      { trackNumber: 0, discNumber: 'A', date: '0000' },
      { trackNo: null, discNo: null, year: null },
    ],
    [{ date: '1984-05-21' }, { year: 1984 }],
    [{ replayGain_track_gain: '-6,5 dB' }, { trackGainDb: -6.5 }],
    [{ r128_track_gain: -512 }, { trackGainDb: 3 }],
  ])('reads the comments %j as %j', async (comments, expected) => {
    expect(await readTagsOf(buildFlacFile(comments))).toMatchObject(expected);
  });

  it.each(['MP3', 'FLAC', 'Opus', 'WavPack', 'DSF', 'WMA', 'Matroska'] as const)(
    'reads ReplayGain in %s',
    async (name) => {
      expect(await readTagsOf(TAGGED_FILES[name])).toMatchObject({
        trackGainDb: -6.5,
        trackPeak: 0.75,
        albumGainDb: 1.25,
        albumPeak: 1,
      });
    },
  );

  it('reads the name chunk of an AIFF file as UTF-8', async () => {
    expect(await readTagsOf(readFixture('name-chunk.aiff'))).toMatchObject({ title: 'Étude 春天' });
  });
});

describe('file layouts', () => {
  it('prefers the comments of a FLAC file to an ID3v2 tag before it', async () => {
    const tags = await readTagsOf(joinBytes(TITLE_TAG, buildFlacFile({ title: 'Comment' })));

    expect(tags).toMatchObject({ format: 'FLAC', title: 'Comment' });
  });

  it('takes each field from ID3v2, else APE, else ID3v1', async () => {
    const apeTag = buildApeTag({ Title: 'APE', Artist: 'APE' });
    const id3v1Tag = buildId3v1Tag({ title: 'ID3v1', artist: 'ID3v1', album: 'ID3v1' });

    const tags = await readTagsOf(joinBytes(TITLE_TAG, MP3_AUDIO, apeTag, id3v1Tag));

    expect(tags).toMatchObject({ title: 'Leading', artist: 'APE', albumTitle: 'ID3v1' });
  });

  it('combines two leading ID3v2 tags', async () => {
    const olderTag = buildId3Tag([buildTextFrame('TIT2', 'Older'), buildTextFrame('TPE1', 'Ana')]);

    const tags = await readTagsOf(joinBytes(TITLE_TAG, olderTag, MP3_AUDIO));

    expect(tags).toMatchObject({ title: 'Leading', artist: 'Ana' });
  });

  it.each([
    ['zero padding after the tag', joinBytes(TITLE_TAG, Buffer.alloc(200_000), MP3_AUDIO)],
    ['junk after the tag', joinBytes(TITLE_TAG, generateBytes(50_000), MP3_AUDIO)],
    ['junk before the tag', joinBytes('\r\n', TITLE_TAG, MP3_AUDIO)],
  ])('skips %s', async (_, bytes) => {
    expect(await readTagsOf(bytes)).toMatchObject({ title: 'Leading', durationMs: 1045 });
  });

  it('finds FLAC after a padded ID3v2 tag', async () => {
    const tags = await readTagsOf(joinBytes(TITLE_TAG, Buffer.alloc(100), buildFlacFile()));

    expect(tags).toMatchObject({ format: 'FLAC', title: 'Leading' });
  });

  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['text', Buffer.from('<html>Not found</html>')],
    ['random bytes', generateBytes(2_000_000)],
    ['zero bytes', Buffer.alloc(2_000_000)],
    ['an image', readFixture('cover.jpg')],
    ['a tag without audio', TITLE_TAG],
    ['a signature without a header', Buffer.from('fLaC')],
  ])('rejects %s as unreadable', async (_, bytes) => {
    await expect(readTagsOf(bytes)).rejects.toMatchObject({ code: 'audio_unreadable' });
  });
});
