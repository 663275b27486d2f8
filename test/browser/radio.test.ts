import type { PlayerSystemEvent } from '@linnet/core/platform';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { tapButton, tapRow } from '../../dev/automation/phoneActions';
import {
  findTracksByTitle,
  openNowPlaying,
  playItems,
  playToEnd,
} from '../../dev/automation/playerActions';
import {
  pickStationList,
  saveStations,
  submitStationForm,
} from '../../dev/automation/radioActions';
import { startDemoRadioServer, type DemoRadioServer } from '../../dev/demo/demoRadioServer';
import { openPhone } from './openPhone';

let server: DemoRadioServer;

beforeAll(async () => {
  server = await startDemoRadioServer();
});

afterAll(() => server.close());

async function openRadioScreen() {
  const { page } = await openPhone({ isPremium: true, initialTab: 'Home' });
  await tapButton(page, /^Radio/);
  return page;
}

function getPlayback(page: Page) {
  return page.evaluate(async () => {
    const { currentItem, status } = (await window.linnet.loadCore()).playback.store.getState();
    const isAudible = [...document.querySelectorAll('audio')].some(
      (audio) => !audio.paused && audio.played.length > 0,
    );
    return { itemType: currentItem?.itemType, status, isAudible };
  });
}

function sendRemoteEvent(page: Page, event: PlayerSystemEvent) {
  return page.evaluate(
    (sentEvent) => window.linnet.services.audioPlayer.sendEvent(sentEvent),
    event,
  );
}

describe('acceptance check 10: PLS import', () => {
  const EXPECTED_ROWS = [
    expect.stringContaining('Harbor FM'),
    expect.stringContaining('Low Tide Radio'),
  ];

  async function pickDemoStationList() {
    const page = await openRadioScreen();
    await pickStationList(page, 'stations.pls', await (await fetch(server.stationListUrl)).text());
    return page;
  }

  it('previews the 2 of 3 entries that have a URL', async () => {
    const page = await pickDemoStationList();

    await expect.poll(() => page.getByRole('checkbox').allTextContents()).toEqual(EXPECTED_ROWS);
  });

  it('saves both stations', async () => {
    const page = await pickDemoStationList();

    await tapButton(page, 'Add 2 stations');

    await expect
      .poll(() => page.getByRole('button', { name: '127.0.0.1' }).allTextContents())
      .toEqual(EXPECTED_ROWS);
  });
});

describe('a station with a password in its address', () => {
  it('plays', async () => {
    const page = await openRadioScreen();
    await saveStations(page, [server.membersStation]);

    await tapRow(page, server.membersStation.name);

    await expect.poll(() => getPlayback(page)).toMatchObject({ isAudible: true });
  });
});

describe('acceptance check 11: mixed queue', () => {
  const PLAYING_STATION = { itemType: 'station', status: 'playing', isAudible: true };
  const PAUSED = { status: 'paused', isAudible: false };

  async function playTrackIntoHlsStation() {
    const { page } = await openPhone({
      isPremium: true,
      demoDirectory: 'Ana Marlow/Low Tide',
      initialTab: 'Home',
    });
    await tapButton(page, /^Radio/);
    await saveStations(page, [server.hlsStation]);
    await playItems(page, await findTracksByTitle(page, ['Blue Hour', 'Low Tide']));
    await tapButton(page, 'Options for Harbor FM');
    await tapButton(page, 'Play next');
    await playToEnd(page);
    await expect.poll(() => getPlayback(page)).toEqual(PLAYING_STATION);
    return page;
  }

  it('shows LIVE for the station that starts after the track', async () => {
    const page = await playTrackIntoHlsStation();

    const nowPlaying = await openNowPlaying(page);

    await expect.poll(() => nowPlaying.textContent()).toContain('LIVE');
  });

  it('pauses the station from the lock screen', async () => {
    const page = await playTrackIntoHlsStation();

    await sendRemoteEvent(page, { type: 'remotePause' });

    await expect.poll(() => getPlayback(page)).toMatchObject(PAUSED);
  });

  it('resumes the station from the lock screen', async () => {
    const page = await playTrackIntoHlsStation();
    await sendRemoteEvent(page, { type: 'remotePause' });
    await expect.poll(() => getPlayback(page)).toMatchObject(PAUSED);

    await sendRemoteEvent(page, { type: 'remotePlay' });

    await expect.poll(() => getPlayback(page)).toEqual(PLAYING_STATION);
  });

  it('skips the station from the lock screen', async () => {
    const page = await playTrackIntoHlsStation();

    await sendRemoteEvent(page, { type: 'remoteNext' });

    await expect.poll(() => getPlayback(page)).toEqual({ ...PLAYING_STATION, itemType: 'track' });
  });
});

describe('an HTTP stream that is added with the form', () => {
  let page: Page;

  beforeAll(async () => {
    page = await openRadioScreen();
    await tapButton(page, 'Add station');
    await submitStationForm(page, server.icyStation);
    await tapRow(page, 'Low Tide Radio');
  });

  it('plays', async () => {
    await expect.poll(() => getPlayback(page)).toMatchObject({ isAudible: true });
  });

  it('shows its song title', async () => {
    await expect.poll(() => page.getByText('Ana Marlow - Low Tide').isVisible()).toBe(true);
  });
});
