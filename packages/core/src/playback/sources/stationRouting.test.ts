import { describe, expect, it, vi } from 'vitest';
import { createTestRadio } from '../../../../../test/harness/testRadio';
import { startOrigin } from '../../../../../test/mediaProxy/originServer';
import { fetchBytes, sendText } from '../../../../../test/mediaProxy/proxyActions';
import { createStationReference } from '../../context';
import { createPlayableList } from '../../items';

const LOGIN = 'ana:s3cret';

async function playStation(userInfo: string) {
  const origin = await startOrigin(sendText);
  const app = await createTestRadio({ [origin.url]: {} });
  const { playback } = app.core;
  const player = app.fakes.audioPlayer;
  const station = await app.saveStation('Jazz', origin.url.replace('://', `://${userInfo}`));
  playback.playListFrom(createPlayableList('Radio', [createStationReference(station.id)]), 0);
  const waitForItem = () => vi.waitUntil(() => player.state.currentItem);
  return { ...app, origin, playback, player, item: await waitForItem() };
}

it('gives the player the address of a station without a password', async () => {
  const { item, origin } = await playStation('');

  expect(item.url).toBe(origin.url);
});

describe('a station with a password', () => {
  it('reaches the player without the password', async () => {
    const { item } = await playStation(`${LOGIN}@`);

    expect(JSON.stringify(item)).not.toMatch(new RegExp(`s3cret|${btoa(LOGIN)}`));
  });

  it("gets the password when the player's URL is requested", async () => {
    const { item, origin } = await playStation(`${LOGIN}@`);

    await fetchBytes(item.url);

    expect(origin.requests[0].headers.authorization).toBe(`Basic ${btoa(LOGIN)}`);
  });

  it('is unregistered from the proxy when it is paused', async () => {
    const { item, playback } = await playStation(`${LOGIN}@`);

    playback.pause();

    await expect.poll(async () => (await fetch(item.url)).status).toBe(404);
  });

  it('reconnects after the player fails', async () => {
    const { playback, player } = await playStation(`${LOGIN}@`);

    player.sendItemEvent('failed');

    await expect.poll(() => playback.store.getState().status).toBe('reconnecting');
  });
});
