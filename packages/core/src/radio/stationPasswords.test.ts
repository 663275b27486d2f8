import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeStreamProbe, type FakeStreamResponse } from '../../../../test/streamProbe.fake';
import { describe, expect, it } from 'vitest';
import { createTestRadio, listStations } from '../../../../test/harness/testRadio';
import { createVersion1Device } from '../../../../test/harness/version1Data';
import { createCore } from '../createCore';
import { buildInsert } from '../database';
import { getErrorCode } from '../errors';

const LIVE_URL = 'http://radio.test/live';
const ENTERED_URL = 'http://ana:s3cret@radio.test/live';
const STORED_URL = 'http://ana@radio.test/live';
const PLS_URL = 'http://radio.test/listen.pls';
const CDN_URL = 'http://cdn.test/live';
const AUTHORIZATION = `Basic ${btoa('ana:s3cret')}`;

function readDatabaseFile({ database, storage }) {
  const path = join(storage.rootPath, 'copy.sqlite');
  database.saveToFile(path);
  return readFileSync(path, 'latin1');
}

async function createProtectedStation(responses: Record<string, FakeStreamResponse> = {}) {
  const app = await createTestRadio({ [LIVE_URL]: { login: 'ana:s3cret' }, ...responses });
  const station = await app.radio.addStation({ name: ENTERED_URL, url: ENTERED_URL });
  return { ...app, station, listSecrets: () => [...app.fakes.secretStore.values.values()] };
}

describe('a password in the address', () => {
  it('goes to the keychain', async () => {
    expect((await createProtectedStation()).listSecrets()).toEqual(['s3cret']);
  });

  it('is not in the database', async () => {
    expect(readDatabaseFile(await createProtectedStation()).includes('s3cret')).toBe(false);
  });

  it('becomes the authorization of the stream', async () => {
    const { radio, station } = await createProtectedStation();

    expect(await radio.resolveStream(station)).toEqual({
      url: LIVE_URL,
      authorization: AUTHORIZATION,
      isHls: false,
    });
  });

  it.each([
    ['ana:p@ss:1', 'ana:p@ss:1'],
    ['ana%40mail.test:a%2Fb', 'ana@mail.test:a/b'],
    ['zoë:密100%', 'zoë:密100%'],
    [':s3cret', ':s3cret'],
  ])('written as %s is sent as %s', async (userInfo, login) => {
    const { radio, saveStation } = await createTestRadio({ [LIVE_URL]: { login } });
    const station = await saveStation('Jazz', `http://${userInfo}@radio.test/live`);

    expect(await radio.resolveStream(station)).toMatchObject({ url: LIVE_URL });
  });

  it('is not kept when the server rejects it', async () => {
    const { radio, fakes } = await createTestRadio({ [LIVE_URL]: { login: 'ana:other' } });

    await radio.addStation({ name: 'Jazz', url: ENTERED_URL }).catch(getErrorCode);

    expect(fakes.secretStore.values.size).toBe(0);
  });

  it.each([
    [LIVE_URL, AUTHORIZATION],
    [CDN_URL, undefined],
  ])('gives the playlist entry %s the authorization %j', async (entryUrl, authorization) => {
    const { radio, saveStation } = await createTestRadio({
      [PLS_URL]: { login: 'ana:s3cret', body: `File1=${entryUrl}` },
      [entryUrl]: {},
    });
    const station = await saveStation('Jazz', 'http://ana:s3cret@radio.test/listen.pls');

    expect(await radio.resolveStream(station)).toEqual({
      url: entryUrl,
      authorization,
      isHls: false,
    });
  });

  it('does not follow a redirect to another origin', async () => {
    const { radio, station } = await createProtectedStation({ [LIVE_URL]: { finalUrl: CDN_URL } });

    expect(await radio.resolveStream(station)).toEqual({ url: CDN_URL, isHls: false });
  });

  it('is reported when the server no longer accepts it', async () => {
    const { radio, station, streamProbe } = await createProtectedStation();
    streamProbe.responses[LIVE_URL] = { login: 'ana:changed' };

    await expect(radio.resolveStream(station)).rejects.toMatchObject({
      code: 'station_password_rejected',
    });
  });

  it('is deleted with its station', async () => {
    const { radio, station, listSecrets } = await createProtectedStation();

    await radio.deleteStations([station.id]);

    expect(listSecrets()).toEqual([]);
  });
});

describe('a stream on another origin that asks for the password', () => {
  it.each([
    ['a redirect', { status: 401, finalUrl: CDN_URL }],
    ['a playlist entry', { contentType: 'audio/x-scpls', body: `File1=${CDN_URL}` }],
  ])('is not reported as a wrong password after %s', async (_, response) => {
    const { radio, saveStation } = await createTestRadio({
      [LIVE_URL]: response,
      [CDN_URL]: { login: 'ana:s3cret' },
    });
    const station = await saveStation('Jazz', ENTERED_URL);

    await expect(radio.resolveStream(station)).rejects.toMatchObject({
      code: 'station_password_cross_origin',
    });
  });
});

describe('editStation', () => {
  it.each([
    [STORED_URL, ['s3cret']],
    ['http://ana@radio.test/other', ['s3cret']],
    ['http://ana:new@radio.test/live', ['new']],
    ['http://ana@other.test/live', []],
    ['http://bo@radio.test/live', []],
    [LIVE_URL, []],
  ])('with the address %s leaves the passwords %j', async (url, expectedSecrets) => {
    const { radio, station, listSecrets } = await createProtectedStation();

    await radio.editStation(station.id, { name: 'Soul', url }, { skipsProbe: true });

    expect(listSecrets()).toEqual(expectedSecrets);
  });
});

describe('imported stations that share a password', () => {
  it('keep it when one of them is deleted', async () => {
    const { radio, previewList } = await createTestRadio({ [LIVE_URL]: {} });
    await radio.importStations((await previewList(`${ENTERED_URL}\n${ENTERED_URL}2`)).entries);
    const [keptStation, deletedStation] = await listStations({ radio });

    await radio.deleteStations([deletedStation.id]);

    expect((await radio.resolveStream(keptStation)).authorization).toBe(AUTHORIZATION);
  });
});

describe('a password that version 1 stored', () => {
  async function launchWithStoredUrls(urls: string[]) {
    const device = await createVersion1Device();
    await device.database.executeBatch(
      urls.map((url) =>
        buildInsert('stations', {
          id: `station-${urls.indexOf(url)}`,
          name: 'Members',
          url,
          urlKey: url,
          kind: 'http',
          addedAt: '2026-01-01T00:00:00.000Z',
          sortKey: '',
          searchKey: '',
        }),
      ),
    );
    const streamProbe = createFakeStreamProbe({ [LIVE_URL]: {} });
    const core = await createCore({ ...device.services, streamProbe });
    await core.runLaunchTasks();
    return { ...device, core, stations: await listStations(core, 'Members') };
  }

  it('leaves no trace in the database file', async () => {
    expect(readDatabaseFile(await launchWithStoredUrls([ENTERED_URL])).includes('s3cret')).toBe(
      false,
    );
  });

  it('still authorizes the stream', async () => {
    const { core, stations } = await launchWithStoredUrls([ENTERED_URL]);

    expect((await core.radio.resolveStream(stations[0])).authorization).toBe(AUTHORIZATION);
  });

  it('is also moved from a second station that differs only in its password', async () => {
    const { stations } = await launchWithStoredUrls([
      ENTERED_URL,
      'http://ana:old@radio.test/live',
    ]);

    expect(stations).toMatchObject([{ url: STORED_URL }, { url: STORED_URL }]);
  });
});
