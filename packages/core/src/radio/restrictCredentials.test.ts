import { describe, expect, it } from 'vitest';
import { createTestRadio } from '../../../../test/harness/testRadio';

const LOGIN = 'ana:s3cret';
const HEADERS = { Authorization: `Basic ${btoa(LOGIN)}` };
const ROOT_URL = 'http://radio.test/live.m3u8';
const VARIANT_URL = 'http://radio.test/high.m3u8';
const SEGMENT_URL = 'http://radio.test/1.aac';
const CDN_SEGMENT_URL = 'http://cdn.test/1.aac';
const CDN_VARIANT_URL = 'http://cdn.test/high.m3u8';
const CROSS_ORIGIN_ERROR = { code: 'station_password_cross_origin' };

function buildMediaPlaylist(lines) {
  return { login: LOGIN, body: `#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n${lines}\n` };
}

function buildMultivariantPlaylist(lines) {
  return { login: LOGIN, body: `#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\n${lines}\n` };
}

function addLogin(url) {
  return url.replace('://', `://${LOGIN}@`);
}

async function resolveStation(responses, url = ROOT_URL) {
  const { radio, saveStation } = await createTestRadio({
    [SEGMENT_URL]: { login: LOGIN },
    [VARIANT_URL]: buildMediaPlaylist('1.aac'),
    ...responses,
  });
  return radio.resolveStream(await saveStation('Members', addLogin(url)));
}

describe('an HLS station with a password', () => {
  it.each([
    ['segments', buildMediaPlaylist('1.aac')],
    ['variants', buildMultivariantPlaylist('high.m3u8')],
  ])('gives the player the password when its %s are on its origin', async (_, root) => {
    expect(await resolveStation({ [ROOT_URL]: root })).toEqual({
      url: ROOT_URL,
      headers: HEADERS,
      isHls: true,
    });
  });

  it.each([
    ['a segment', { [ROOT_URL]: buildMediaPlaylist(`${CDN_SEGMENT_URL}\n1.aac`) }],
    ['a key', { [ROOT_URL]: buildMediaPlaylist('#EXT-X-KEY:URI="//cdn.test/key"\n1.aac') }],
    [
      'the redirect of a segment',
      { [ROOT_URL]: buildMediaPlaylist('1.aac'), [SEGMENT_URL]: { finalUrl: CDN_SEGMENT_URL } },
    ],
    [
      'the segment of a variant',
      {
        [ROOT_URL]: buildMultivariantPlaylist('high.m3u8'),
        [VARIANT_URL]: buildMediaPlaylist(CDN_SEGMENT_URL),
      },
    ],
    [
      'the segment of a rendition',
      {
        [ROOT_URL]: buildMultivariantPlaylist('high.m3u8\n#EXT-X-MEDIA:TYPE=AUDIO,URI="en.m3u8"'),
        'http://radio.test/en.m3u8': buildMediaPlaylist(CDN_SEGMENT_URL),
      },
    ],
  ])('is refused when %s is on another origin', async (_, responses) => {
    await expect(resolveStation(responses)).rejects.toMatchObject(CROSS_ORIGIN_ERROR);
  });

  it('plays a variant on another origin without the password', async () => {
    const stream = await resolveStation({
      [ROOT_URL]: buildMultivariantPlaylist(CDN_VARIANT_URL),
      [CDN_VARIANT_URL]: {},
    });

    expect(stream).toEqual({ url: CDN_VARIANT_URL, isHls: true });
  });

  it('plays segments on another origin when the playlist needs no password', async () => {
    const { body } = buildMediaPlaylist(CDN_SEGMENT_URL);

    expect(await resolveStation({ [ROOT_URL]: { body } })).toEqual({ url: ROOT_URL, isHls: true });
  });

  it('is refused by the form too', async () => {
    const { radio } = await createTestRadio({ [ROOT_URL]: buildMediaPlaylist(CDN_SEGMENT_URL) });

    await expect(radio.addStation({ name: '', url: addLogin(ROOT_URL) })).rejects.toMatchObject(
      CROSS_ORIGIN_ERROR,
    );
  });
});

describe('a stream on another origin that asks for the password', () => {
  const STATION_URL = 'http://radio.test/listen';
  const STREAM_URL = 'http://cdn.test/live';

  it.each([
    ['a redirect', { status: 401, finalUrl: STREAM_URL }],
    ['a playlist entry', { contentType: 'audio/x-scpls', body: `File1=${STREAM_URL}` }],
  ])('is not reported as a wrong password after %s', async (_, response) => {
    const responses = { [STATION_URL]: response, [STREAM_URL]: { login: LOGIN } };

    await expect(resolveStation(responses, STATION_URL)).rejects.toMatchObject(CROSS_ORIGIN_ERROR);
  });
});
