import type { Core } from '@linnet/core';
import { createFakeStreamProbe, type FakeStreamResponse } from '../streamProbe.fake';
import { createTestCore } from './testCore';
import { createTestDirectory } from './testDirectory';

/** A premium core whose stream requests are answered from `responses`. */
export async function createTestRadio(responses: Record<string, FakeStreamResponse> = {}) {
  const streamProbe = createFakeStreamProbe(responses);
  const testCore = await createTestCore({ isPremium: true, services: { streamProbe } });
  const { radio } = testCore.core;
  return {
    ...testCore,
    radio,
    streamProbe,
    /** Saves a station without probing it. */
    saveStation: (name: string, url: string) =>
      radio.addStation({ name, url }, { skipsProbe: true }),
    previewList: async (content: string | Uint8Array) =>
      radio.previewStationList(await pickList(content)),
  };
}

export async function pickList(content: string | Uint8Array) {
  return (await createTestDirectory({ list: content })).pickFile('list');
}

export async function listStations({ radio }: Pick<Core, 'radio'>, searchText = '') {
  return radio.listStations(searchText, {
    offset: 0,
    limit: await radio.countStations(searchText),
  });
}

export async function listStationNames(core: Pick<Core, 'radio'>, searchText = '') {
  return (await listStations(core, searchText)).map((station) => station.name);
}
