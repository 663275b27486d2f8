import { describe, expect, it } from 'vitest';
import { createTestRadio, listStationNames, pickList } from '../../../../test/harness/testRadio';
import { createStationReference } from '../context';

const LIVE_URL = 'https://radio.test/live';
const OTHER_URL = 'https://other.test/live';

describe('listStations', () => {
  it('sorts by name, with numbers by their value', async () => {
    const { core, saveStation } = await createTestRadio();
    await saveStation('Radio 10', LIVE_URL);
    await saveStation('Radio 2', OTHER_URL);

    expect(await listStationNames(core)).toEqual(['Radio 2', 'Radio 10']);
  });

  it('lists favorites first', async () => {
    const { core, saveStation } = await createTestRadio();
    await saveStation('Jazz', LIVE_URL);
    const favorite = await saveStation('Zen', OTHER_URL);

    await core.items.setFavorite([createStationReference(favorite.id)], true);

    expect(await listStationNames(core)).toEqual(['Zen', 'Jazz']);
  });

  it.each([
    ['cafe', 'Café Зима'],
    ['ЗИМА', 'Café Зима'],
    ['other.test', '100% Hits'],
    ['%', '100% Hits'],
  ])('finds by "%s"', async (searchText, expectedName) => {
    const { core, saveStation } = await createTestRadio();
    await saveStation('Café Зима', LIVE_URL);
    await saveStation('100% Hits', OTHER_URL);

    expect(await listStationNames(core, searchText)).toEqual([expectedName]);
  });
});

describe('after a refund', () => {
  async function createRefundedRadio() {
    const { core, fakes, radio, saveStation } = await createTestRadio();
    const station = await saveStation('Jazz', LIVE_URL);
    fakes.billing.store.setState({ premium: false });
    await core.premium.startEntitlementChecks();
    return { radio, station };
  }

  it('keeps the stations', async () => {
    expect(await listStationNames(await createRefundedRadio())).toEqual(['Jazz']);
  });

  it.each([
    ['addStation', ({ radio }) => radio.addStation({ name: 'Soul', url: OTHER_URL })],
    ['editStation', ({ radio, station }) => radio.editStation(station.id, station)],
    [
      'previewStationList',
      async ({ radio }) => radio.previewStationList(await pickList(OTHER_URL)),
    ],
    ['importStations', ({ radio }) => radio.importStations([])],
    ['renameStations', ({ radio }) => radio.renameStations([])],
    ['resolveStream', ({ radio, station }) => radio.resolveStream(station)],
  ])('rejects %s', async (_, runCommand) => {
    await expect(runCommand(await createRefundedRadio())).rejects.toMatchObject({
      code: 'premium_required',
    });
  });
});
