import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getErrorCode } from '../../../errors';
import { SOURCE_ROOT, type SourceLocation } from '../../LibrarySource';
import { createWebDavSource } from '../webDavSource';
import { parseMultistatus } from './parseMultistatus';
import { getParentLocation } from './remoteLocations';
import { createWebDavClient } from './webDavClient';

const BASE_URL = 'https://nas.test/m/';
const COLLECTION = '<D:resourcetype><D:collection/></D:resourcetype>';
const FILE = `<D:resourcetype/><D:getcontentlength>1000</D:getcontentlength>
  <D:getlastmodified>Tue, 14 Nov 2023 22:13:20 GMT</D:getlastmodified>`;
const FILE_PROPERTIES = {
  isCollection: false,
  contentLength: 1000,
  modifiedAt: '2023-11-14T22:13:20.000Z',
};

const buildPropstat = (properties: string, status = '200 OK') =>
  `<D:propstat><D:prop>${properties}</D:prop><D:status>HTTP/1.1 ${status}</D:status></D:propstat>`;
const buildResponse = (href: string, content = buildPropstat(FILE)) =>
  `<D:response><D:href>${href}</D:href>${content}</D:response>`;
const buildCollection = (href: string) => buildResponse(href, buildPropstat(COLLECTION));
const buildDocument = (...responses: string[]) =>
  `<?xml version="1.0"?><D:multistatus xmlns:D="DAV:">${responses.join('\n')}</D:multistatus>`;

const parseText = (xml: string) => parseMultistatus(Buffer.from(xml));

/** Returns a source whose server answers every request with `body`. */
function createSource(body: string | Uint8Array, { isTruncated = false } = {}) {
  const client = createWebDavClient(async ({ url }) => ({
    status: 207,
    headers: {},
    body: Buffer.from(body),
    isTruncated,
    finalUrl: url,
  }));
  return createWebDavSource('server', {
    getServer: () => ({ baseUrl: BASE_URL }),
    ensureAuthorized: async () => undefined,
    runRequest: (send) => send(client),
  });
}

async function listPaths(responses: string[], directory: SourceLocation = SOURCE_ROOT) {
  const entries = await createSource(buildDocument(...responses)).listDirectory(directory);
  return entries.map(({ path }) => path);
}

describe('parseMultistatus', () => {
  const cleanDocument = buildDocument(buildResponse('/m/a.mp3'));

  it.each([
    ['an upper-case prefix', cleanDocument],
    ['the default namespace', cleanDocument.replaceAll('D:', '').replace(':D', '')],
    ['a second prefix for properties', cleanDocument.replaceAll('D:get', 'lp1:get')],
    ['a byte order mark and a blank line', `\uFEFF\r\n${cleanDocument}`],
    ['indented values', cleanDocument.replace(/>([^<\s][^<]*)</g, '>\n  $1\n<')],
    ['a CDATA href', buildDocument(buildResponse('<![CDATA[/m/a.mp3]]>'))],
    [
      'a 404 propstat after the 200 one',
      buildDocument(
        buildResponse(
          '/m/a.mp3',
          buildPropstat(FILE) + buildPropstat('<D:getcontentlength/>', '404 Not Found'),
        ),
      ),
    ],
    [
      'a 404 propstat before the 200 one',
      buildDocument(
        buildResponse('/m/a.mp3', buildPropstat(COLLECTION, '404 Not Found') + buildPropstat(FILE)),
      ),
    ],
    [
      'an href inside a property',
      buildDocument(
        buildResponse('/m/a.mp3', buildPropstat(`${FILE}<D:owner><D:href>/ana</D:href></D:owner>`)),
      ),
    ],
  ])('reads a document with %s', async (_description, xml) => {
    expect(await parseText(xml)).toEqual([{ href: '/m/a.mp3', properties: FILE_PROPERTIES }]);
  });

  it('reads invalid property values as absent', async () => {
    const properties =
      '<D:getcontentlength>-1</D:getcontentlength><D:getlastmodified>never</D:getlastmodified>';

    const [resource] = await parseText(
      buildDocument(buildResponse('/m/a.mp3', buildPropstat(properties))),
    );

    expect(resource.properties).toEqual({
      isCollection: false,
      contentLength: null,
      modifiedAt: null,
    });
  });

  it('reads all 5,000 resources of a listing that spans many chunks', async () => {
    const hrefs = Array.from({ length: 5000 }, (_, index) => `/m/🎵${index}.mp3`);

    const resources = await parseText(buildDocument(...hrefs.map((href) => buildResponse(href))));

    expect(resources.map(({ href }) => href)).toEqual(hrefs);
  });

  it.each([
    ['an empty body', ''],
    ['plain text', 'Not found'],
    ['a well-formed HTML page', '<html><body>Welcome</body></html>'],
    ['a document without its closing tag', cleanDocument.replace('</D:multistatus>', '')],
    ['a response without an href', buildDocument(buildResponse(''))],
    ['a declared entity', '<!DOCTYPE multistatus [<!ENTITY a "b">]><multistatus>&a;</multistatus>'],
  ])('rejects %s with listing_invalid', async (_description, xml) => {
    await expect(parseText(xml)).rejects.toMatchObject({ code: 'listing_invalid' });
  });
});

describe('a directory listing', () => {
  describe.each([
    ['/m/Prelude%20in%20C%23.flac', 'Prelude in C#.flac', 'Prelude%20in%20C%23.flac'],
    ['/m/a%2520b.ogg', 'a%20b.ogg', 'a%2520b.ogg'],
    ['/m/a+b.mp3', 'a+b.mp3', 'a%2Bb.mp3'],
    ['/m/R&amp;B.mp3', 'R&B.mp3', 'R%26B.mp3'],
    ['/m/Cafe%cc%81.mp3', 'Cafe\u0301.mp3', 'Cafe%CC%81.mp3'],
    ['/m/No #1 100%.mp3', 'No #1 100%.mp3', 'No%20%231%20100%25.mp3'],
    ['/m/what?.mp3', 'what?.mp3', 'what%3F.mp3'],
    ['/m/東.mp3', '東.mp3', '%E6%9D%B1.mp3'],
    ['/m/Bj%F6rk.mp3', 'Björk.mp3', 'Bj%F6rk.mp3'],
    ['https://NAS.test:443/m/a.mp3', 'a.mp3', 'a.mp3'],
    ['/m//a.mp3', 'a.mp3', 'a.mp3'],
    ['a.mp3', 'a.mp3', 'a.mp3'],
  ])('with the href %s', (href, expectedPath, expectedUrlPath) => {
    const body = buildDocument(buildCollection('/m/'), buildResponse(href));

    it(`lists the file ${expectedPath}`, async () => {
      const [entry] = await createSource(body).listDirectory(SOURCE_ROOT);

      expect(entry.path).toBe(expectedPath);
    });

    it(`plays ${expectedUrlPath}`, async () => {
      const source = createSource(body);

      const [entry] = await source.listDirectory(SOURCE_ROOT);

      expect(await source.getPlaybackUri(entry)).toBe(BASE_URL + expectedUrlPath);
    });
  });

  it.each([
    '/other/a.mp3',
    '/mm/a.mp3',
    '/m/../a.mp3',
    '/m/..',
    '/m/%2e%2e/',
    '/m/..%2Fa.mp3',
    '/m/Album/a.mp3',
    'https://other.test/m/a.mp3',
    'https://nas.test:8443/m/a.mp3',
    'http://nas.test/m/a.mp3',
    '//other.test/m/a.mp3',
  ])('ignores the href %s, which is not a member', async (href) => {
    expect(await listPaths([buildCollection('/m/'), buildResponse(href)])).toEqual([]);
  });

  it.each(['/m/%5bLive%5d/', '/m/%5BLive%5D', '/m/[Live]/', '/M/[live]/'])(
    'recognizes the href %s as the directory itself',
    async (href) => {
      const responses = [buildCollection(href), buildResponse('/m/%5bLive%5d/a.mp3')];

      expect(await listPaths(responses, { path: '[Live]', documentId: null })).toEqual([
        '[Live]/a.mp3',
      ]);
    },
  );

  it('accepts the internal origin by which a proxied server names the directory', async () => {
    const responses = [
      buildCollection('http://backend:8080/m/'),
      buildResponse('http://backend:8080/m/a.mp3'),
    ];

    expect(await listPaths(responses)).toEqual(['a.mp3']);
  });

  it('accepts members without an entry for the directory', async () => {
    expect(await listPaths([buildResponse('/m/a.mp3')])).toEqual(['a.mp3']);
  });

  it('lists a repeated href once', async () => {
    expect(await listPaths([buildResponse('/m/a.mp3'), buildResponse('/m/a.mp3')])).toEqual([
      'a.mp3',
    ]);
  });

  it('omits a member whose status is 404', async () => {
    const deletedMember = buildResponse('/m/a.mp3', '<D:status>HTTP/1.1 404 Not Found</D:status>');

    expect(await listPaths([buildCollection('/m/'), deletedMember])).toEqual([]);
  });

  it.each([
    ['a.mp3', false],
    ['Album', true],
  ])('keeps the member %s, whose properties are withheld', async (name, isDirectory) => {
    const source = createSource(
      buildDocument(buildResponse(`/m/${name}`, '<D:status>HTTP/1.1 403 Forbidden</D:status>')),
    );

    expect(await source.listDirectory(SOURCE_ROOT)).toMatchObject([{ name, isDirectory }]);
  });

  it('keeps the bytes of a Latin-1 directory name in the URLs of its files', async () => {
    const source = createSource(buildDocument(buildResponse('/m/Bj%F6rk/J%C3%B3ga.mp3')));

    const [entry] = await source.listDirectory({ path: 'Björk', documentId: 'Bj%F6rk' });

    expect(await source.getPlaybackUri(entry)).toBe(`${BASE_URL}Bj%F6rk/J%C3%B3ga.mp3`);
  });

  it.each([
    ['has no response', []],
    ['describes a file', [buildResponse('/m')]],
    ['has only hrefs under another path', [buildCollection('/'), buildResponse('/a.mp3')]],
    [
      'withholds the directory',
      [buildResponse('/m/', '<D:status>HTTP/1.1 403 Forbidden</D:status>')],
    ],
  ])('is invalid, and not empty, when it %s', async (_description, responses) => {
    await expect(listPaths(responses)).rejects.toMatchObject({ code: 'listing_invalid' });
  });

  it('rejects with listing_too_large when the body reached the limit', async () => {
    const source = createSource(buildDocument(buildCollection('/m/')), { isTruncated: true });

    await expect(source.listDirectory(SOURCE_ROOT)).rejects.toMatchObject({
      code: 'listing_too_large',
    });
  });
});

describe('getParentLocation', () => {
  it.each([
    [
      { path: 'A/B', documentId: null },
      { path: 'A', documentId: null },
    ],
    [
      { path: 'Björk/Post', documentId: 'Bj%F6rk/Post' },
      { path: 'Björk', documentId: 'Bj%F6rk' },
    ],
    [{ path: 'Björk', documentId: 'Bj%F6rk' }, SOURCE_ROOT],
  ])('returns the parent of %o', (location, expectedParent) => {
    expect(getParentLocation(location)).toEqual(expectedParent);
  });
});

describe('a damaged listing', () => {
  const SEED = 20_270_108;
  const validBody = Buffer.from(
    buildDocument(
      buildCollection('/m/'),
      buildCollection('/m/%E6%9D%B1/'),
      buildResponse('/m/R&amp;B%20%231.mp3'),
    ),
  );
  const byteIndex = fc.nat(validBody.length - 1);
  const getOutcome = (body: Uint8Array) =>
    createSource(body)
      .listDirectory(SOURCE_ROOT)
      .then(() => 'listed', getErrorCode);

  it('is invalid at whichever byte it is truncated', () =>
    fc.assert(
      fc.asyncProperty(byteIndex, async (length) => {
        expect(await getOutcome(validBody.subarray(0, length))).toBe('listing_invalid');
      }),
      { seed: SEED, numRuns: 500 },
    ));

  it('is either listed or invalid when bytes are replaced', async () => {
    const mutations = fc.array(fc.tuple(byteIndex, fc.nat(255)), { minLength: 1, maxLength: 3 });
    const bodies = fc
      .sample(mutations, { seed: SEED, numRuns: 2000 })
      .map((entries) => Object.assign(Buffer.from(validBody), Object.fromEntries(entries)));

    const outcomes = await Promise.all(bodies.map(getOutcome));

    expect(new Set(outcomes)).toEqual(new Set(['listed', 'listing_invalid']));
  });
});
